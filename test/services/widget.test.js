import { listDays } from '../../src/rules/days.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const daysOn = async ({ account, device }) => {
  await account.widget.refresh();
  return device.widget.document.days;
};

test('the widget holds each coming day’s verse, 29 February too', async () => {
  const phone = await world.addPhone({
    hasWidget: true,
    time: '2028-02-10T09:00',
  });
  const { readings, library } = phone.account;
  const days = await daysOn(phone);

  for (const day of listDays('2028-02-09', '2028-03-26')) {
    const { ref } = await readings.verseOn(day);
    const [verse] = await library.readPassage('web', ref);
    expect(days[day].text).toContain(verse.text);
  }
});

test('it follows the translation, the language and the date', async () => {
  const phone = await world.addPhone({ hasWidget: true });
  const references = async () =>
    Object.values(await daysOn(phone)).map(({ reference }) => reference);
  expect((await references())[0]).toMatch(/\d · WEB$/);

  await phone.account.records.save('readerPrefs', { translation: 'kjv' });
  const english = await references();
  expect(english[0]).toMatch(/\d · KJV$/);

  await phone.preferences.choose({ language: 'sv' });
  expect(await references()).not.toEqual(english);

  phone.device.setTime('2027-02-01T09:00');
  expect(Object.keys(await daysOn(phone)).at(-1)).toBe('2027-03-18');
});
