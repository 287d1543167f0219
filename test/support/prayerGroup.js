import { joinByLink } from '../../dev/joinByLink.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { loginOf, setUpWorld } from './world.js';

/** Gives each test a `group`, `{id, link, owner, member}`, with a phone for each of the two. */
export const setUpGroup = () => {
  const world = setUpWorld();
  const group = {};

  const addPerson = async name => {
    const phone = await world.addPhone({ login: loginOf(name) });
    await setUpVault(phone.account);
    return phone;
  };

  beforeEach(async () => {
    group.owner = await addPerson('owner');
    group.member = await addPerson('member');
    group.id = await group.owner.account.groups.create({
      name: 'Tuesday group',
    });
    group.link = await group.owner.account.groups.invite(group.id);
    await joinByLink(group.member.account, group.link);
  });

  return { world, group, addPerson };
};

export const shareCard = async ({ account }, groupId, title) => {
  const card = await account.prayer.saveCard({ title });
  await account.groups.share(groupId, card);
  return card;
};

export const inboxOf = async ({ account }) => {
  await account.groups.refresh();
  return account.groups.getState().inbox;
};

export const titlesOf = async phone =>
  (await inboxOf(phone)).map(request => request.content?.title).sort();
