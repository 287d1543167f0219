import { joinByLink } from '../joinByLink.js';
import { TEST_LOGIN } from '../testLogin.js';

const PARTNER_LOGIN = {
  ...TEST_LOGIN,
  email: 'partner@example.com',
  displayName: 'Demo partner',
};

/** Gives the demo account a group, in which a second account has shared a request. */
export const addPrayerPartner = async (server, { groups, records }) => {
  const id = await groups.create({ name: 'Tuesday group' });
  const cards = await records.list('prayerCards');
  await groups.share(
    id,
    cards.find(card => card.title === 'Mom'),
  );
  const link = await groups.invite(id);

  await server.addAccount(PARTNER_LOGIN, async partner => {
    await joinByLink(partner, link);
    await partner.groups.markPrayed(partner.groups.getState().inbox[0]);
    const card = await partner.prayer.saveCard({
      kind: 'topic',
      title: 'Interview on Thursday',
      body: 'For a calm mind, and contentment whatever the answer.',
      verseRefs: ['PRO.3.5-PRO.3.6'],
    });
    await partner.groups.share(id, card);
  });
};
