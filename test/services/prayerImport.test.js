import { setUpVault } from '../../dev/setUpVault.js';
import { suggestDestinations } from '../../src/rules/prayerImport/destinations.js';
import { readPrayers } from '../../src/rules/prayerImport/readPrayers.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

test('duplicates start unticked and add only their new notes, and an import can be undone', async () => {
  const { account } = await world.addPhone();
  const { records, prayer, prayerImport } = account;
  await setUpVault(account);
  const home = await prayer.saveList({ name: 'Home' });
  const ida = await prayer.saveCard({ title: 'Ida Berg', body: 'visa' });
  const text =
    'HOME:\n- ida  berg\n  - Visa\n  - rent\n- Bo: flu\nWork:\n- BO: exams\n- A new boss';

  const items = suggestDestinations(readPrayers(text).items, [ida]);
  expect(items.map(({ isKept, repeats }) => isKept || repeats)).toEqual([
    'card',
    true,
    'item',
    true,
  ]);

  const undo = await prayerImport.add(items);
  const lists = await records.list('prayerLists');
  const cards = await records.list('prayerCards');
  expect(
    cards
      .map(({ title, body, kind, listId }) => [
        title,
        body,
        kind,
        lists.find(({ id }) => id === listId)?.name,
      ])
      .sort(),
  ).toEqual([
    ['A new boss', '', 'topic', 'Work'],
    ['Bo', 'flu\nexams', 'person', 'Home'],
    ['Ida Berg', 'visa\nrent', 'person', undefined],
  ]);

  await undo();
  expect(await records.list('prayerCards')).toEqual([ida]);
  expect(await records.list('prayerLists')).toEqual([home]);
});
