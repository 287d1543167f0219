import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();
// A screen's first import is compiled on the spot.
const SLOW = { timeout: 40000 };

const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }, SLOW));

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
}, 180000);
