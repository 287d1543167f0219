import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { liveIn } from '../../dev/demo/liveIn.js';
import { screensOf } from '../../src/stacks/screensOf.js';
import { findDrawingFaults, whenDrawn } from '../support/drawingFaults.js';
import { renderApp, setUpScreens } from '../support/renderApp';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();
setUpScreens();
const SLOW = { timeout: 120000 };

const press = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }, SLOW));
  await whenDrawn();
};

const plainPathsIn = (...stacks) =>
  stacks
    .flatMap(stack => Object.values(screensOf(stack)))
    .map(({ linking }) => linking.path)
    .filter(path => !path.includes(':'));

const pathsInto = async ({ records }) => {
  const [[verse], [plan], [card], [book], [entry]] = await Promise.all(
    ['memoryVerses', 'plans', 'prayerCards', 'books', 'journalEntries'].map(
      name => records.list(name),
    ),
  );
  return [
    'passage/PSA.23',
    'note/JHN.3.16',
    'compare/JHN.3.16',
    'portion/plan',
    `memorize/verse?id=${verse.id}`,
    `memorize/learn?id=${verse.id}`,
    `record/${verse.id}`,
    `plan/${plan.id}`,
    `plan/${plan.id}/days`,
    `plan/${plan.id}/day/1`,
    `pray/cards/${card.id}`,
    `pray/share/${card.id}`,
    `books/shelf/${book.id}`,
    `journal/entries/${entry.date.slice(0, 7)}/${entry.id}`,
  ];
};

test('on a phone, a verse goes from the Reader through a review to a done habit', async () => {
  const phone = await world.addPhone();
  await phone.account.habits.choose([{ kind: 'memory' }]);
  renderApp(phone);
  expect(await screen.findByText('1 left today', {}, SLOW)).toBeTruthy();

  await press('tab', 'Bible');
  fireEvent(
    await screen.findByText(
      /^The same was in the beginning with God/,
      {},
      SLOW,
    ),
    'longPress',
  );
  await press('button', 'Add to memory');
  await press('tab', 'Memorize');
  await press('button', 'Start review');
  fireEvent.changeText(
    await screen.findByLabelText(
      'Type the first letter of each word',
      {},
      SLOW,
    ),
    'tswitbwg',
  );

  expect(await screen.findByText('100%', {}, SLOW)).toBeTruthy();
  expect(phone.account.habits.getState().pending).toEqual([]);
});

test('on a half-open phone, a sheet moves above the hinge while the keyboard is up', async () => {
  const phone = await world.addPhone();
  await phone.account.habits.choose([{ kind: 'memory' }]);
  renderApp(phone);
  await press('tab', 'Bible');
  await press('button', 'Reading options');
  const report = (...event) => act(() => DeviceEventEmitter.emit(...event));
  const room = () =>
    screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).props.children.props
      .style;

  report('onFold', {
    orientation: 'horizontal',
    separating: true,
    y: 400,
    height: 20,
  });
  expect(room()).toEqual({ marginTop: 420 });
  report('keyboardDidShow', { endCoordinates: { screenY: 450, height: 370 } });
  expect(room()).toEqual({ maxHeight: 400 });
  report('keyboardDidHide', {});
  expect(room()).toEqual({ marginTop: 420 });
});

test('the screens of a lived-in account draw on a phone', async () => {
  const phone = await world.addPhone();
  await liveIn(phone.account);
  const paths = [
    'today',
    ...plainPathsIn('bible', 'memorize', 'pray', 'more', 'root'),
    ...(await pathsInto(phone.account)),
  ];

  expect(await findDrawingFaults(phone, paths)).toEqual([]);
});

test('the screens before sign-in draw on a phone', async () => {
  const phone = await world.startPhone();

  expect(await findDrawingFaults(phone, plainPathsIn('signedOut'))).toEqual([]);
});
