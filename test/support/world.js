import { startStandInBackend } from '../../dev/standInBackend.js';
import { startPhone } from '../../dev/standInPhone.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';

export const loginOf = name => ({
  ...TEST_LOGIN,
  email: `${name}@example.com`,
  displayName: name,
});

/**
 * Gives each test a stand-in `backend` and a way to add phones. The first phone
 * creates the account; later ones sign in to it, unless given another `login`.
 */
export const setUpWorld = environment => {
  const world = {};
  let phones;
  let registered;

  beforeEach(async () => {
    world.backend = await startStandInBackend(environment);
    phones = [];
    registered = new Set();
  });
  afterEach(async () => {
    phones.forEach(phone => phone.close());
    await world.backend.close();
  });

  world.startPhone = async options => {
    const phone = await startPhone({
      connect: world.backend.connect,
      time: '2027-01-07T09:00',
      ...options,
    });
    phones.push(phone);
    return phone;
  };

  world.addPhone = async ({ login = TEST_LOGIN, ...options } = {}) => {
    const phone = await world.startPhone(options);
    await phone.session[
      registered.has(login.email) ? 'signIn' : 'createAccount'
    ](login);
    registered.add(login.email);
    await phone.account.sync.run();
    return phone;
  };

  world.restart = phone => {
    phone.close();
    return world.startPhone({ device: phone.device });
  };

  return world;
};

/** Syncs the phones in turn, twice, so that each has what the others wrote. */
export const syncAll = async (...phones) => {
  for (const phone of [...phones, ...phones]) {
    await phone.account.sync.run();
    expect(phone.account.sync.getState().error).toBeNull();
  }
};
