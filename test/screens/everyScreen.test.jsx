import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { liveIn } from '../../dev/demo/liveIn.js';
import { APP_SCHEME } from '../../src/rules/inviteLinks.js';
import { preloadScreens } from '../../src/stacks/lazyScreen';
import { screensOf } from '../../src/stacks/screensOf.js';
import { renderApp, setUpStyles } from '../support/renderApp';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();
setUpStyles();
// A screen's first import is compiled on the spot.
jest.setTimeout(600000);
beforeAll(preloadScreens);

const plainPathsIn = (...stacks) =>
  stacks
    .flatMap(stack => Object.values(screensOf(stack)))
    .map(({ linking }) => linking.path)
    .filter(path => !path.includes(':'));

const pathsInto = async ({ records, clock }) => {
  const [[verse], [plan], [card], [book], [entry]] = await Promise.all(
    ['memoryVerses', 'plans', 'prayerCards', 'books', 'journalEntries'].map(
      name => records.list(name),
    ),
  );
  return [
    'passage/PSA.23',
    'note/JHN.3.16',
    'compare/JHN.3.16',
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
    `listen/${clock.today()}/morning`,
  ];
};

const nodesIn = (node, parent) =>
  [node ?? []]
    .flat()
    .flatMap(child => [
      { child, parent },
      ...nodesIn(child.children, child.type),
    ]);

/** Waits until the screen has stopped filling, and gives all that it drew. */
const whenDrawn = async (before = []) => {
  await act(() => sleep(20));
  const nodes = nodesIn(screen.toJSON());
  return nodes.length === before.length ? nodes : whenDrawn(nodes);
};

/** Starts the app from a link to each path, and lists what would go wrong on a phone. */
const findFaults = async (phone, paths) => {
  const faults = [];
  for (const path of paths) {
    const t0 = Date.now();
    const note = (...words) => faults.push(`${path}: ${words.join(' ').slice(0,500)}`);
    // React logs what a screen's error boundary catches.
    const logs = ['error', 'warn'].map(level =>
      jest.spyOn(console, level).mockImplementation(note),
    );
    Linking.getInitialURL.mockResolvedValue(APP_SCHEME + path);
    renderApp(phone);

    for (const { child, parent } of await whenDrawn()) {
      if (typeof child === 'string' && parent !== 'Text') {
        note('text outside <Text>:', child);
      } else if (child.props?.className) {
        note('class names that', child.type, 'does not take');
      }
    }
    if (screen.queryAllByRole('button').length === 0) {
      note('nothing to press');
    }
    require('fs').appendFileSync('/tmp/nat/trace.txt', `${path} ${Date.now()-t0}ms ${screen.queryAllByRole('heading').slice(0,3).map(h=>nodesIn(h.props.children).filter(n=>typeof n.child==='string').map(n=>n.child)).join('|')} ${faults.length}\n`); //DEBUG
    require('fs').writeFileSync(`/tmp/nat/tree-${path.replace(/\W/g,'_').slice(0,20)}.json`, JSON.stringify(nodesIn(screen.toJSON()).map(n=>[n.child.type??n.child,require('react-native').StyleSheet.flatten(n.child.props?.style)]),(k,v)=>v===undefined&&isNaN(k)?'UNDEF':v)); //DEBUG
    screen.unmount();
    logs.forEach(log => log.mockRestore());
  }
  return [...faults, ...getWarnings().keys()];
};

test('every screen of a lived-in account draws on a phone', async () => {
  const phone = await world.addPhone();
  await liveIn(phone.account);
  const paths = [
    'today',
    ...plainPathsIn('bible', 'memorize', 'pray', 'more', 'root'),
    ...(await pathsInto(phone.account)),
  ];

  expect(await findFaults(phone, paths)).toEqual([]);
});

test('every screen before sign-in draws on a phone', async () => {
  const phone = await world.startPhone();

  expect(await findFaults(phone, plainPathsIn('signedOut'))).toEqual([]);
});
