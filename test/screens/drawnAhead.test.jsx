import { screen } from '@testing-library/react-native';
import { renderApp, setUpScreens } from '../support/renderApp';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();
setUpScreens();
const EVEN_HIDDEN = { includeHiddenElements: true };

test('a phone draws its tabs ahead, but no screen of the native stack', async () => {
  const phone = await world.addPhone();
  await phone.account.habits.choose([{ kind: 'verse' }, { kind: 'morning' }]);
  renderApp(phone);

  await screen.findByText('Reading plans', EVEN_HIDDEN, { timeout: 120000 });
  expect(screen.queryAllByLabelText('Choose a date', EVEN_HIDDEN)).toHaveLength(
    0,
  );
});
