import { openShelf } from '../../content/packShelf.js';
import { SHORT_DEVOTIONAL } from '../support/shortDevotional.js';
import {
  button,
  choose,
  expect,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';
import { addVoices } from './support/listening.js';
import { choices } from './support/memory.js';

/** Lists in `window.eased` each style property that is animated, from the next page load. */
const watchMotion = page =>
  page.addInitScript(() => {
    window.eased = new Set();
    const note = ({ target }) =>
      target
        .getAnimations()
        // A spinner is the one endless animation, and a phone's own keeps turning too.
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
        .flatMap(({ effect }) => effect.getKeyframes().flatMap(Object.keys))
        .filter(name => name !== 'offset' && name in target.style)
        .forEach(name => window.eased.add(name));
    addEventListener('animationstart', note, true);
    addEventListener(
      'transitionrun',
      ({ propertyName }) => window.eased.add(propertyName),
      true,
    );
  });

const readMotion = page =>
  page.evaluate(() => [...window.eased].filter(name => name !== 'opacity'));

const finishGame = async page => {
  await press(page, /^Games/);
  await press(page, /^Word order/);
  await choices(page, 'Jesus').click();
  await choices(page, 'wept').click();
  await press(page, 'Continue');
  await press(page, 'Done');
  await press(page, 'Back');
};

test('with reduced motion, only fades remain', async ({ server, openApp }) => {
  await openShelf(`${server.folder}/packs`).build(SHORT_DEVOTIONAL);
  const page = await openApp({
    reducedMotion: 'reduce',
    fill: ({ memory }) => memory.add('web', 'JHN.11.35'),
  });
  await watchMotion(page);
  await addVoices(page);

  await page.goto(`${server.url}/devotional?part=morning`);
  await press(page, /^Download/);
  await expect(button(page, 'Show original')).toBeVisible();
  await press(page, 'Listen');
  await expect(shown(page, /^Finished/)).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Back');

  await openTab(page, 'Memorize');
  await finishGame(page);
  await press(page, 'Menu for John 11:35');
  await press(page, 'Delete');
  await press(page, 'Undo');
  await press(page, /^Verse Radio/);
  await press(page, /^Pause length/);
  await choose(page, /^3 s/);
  await press(page, 'Start listening');
  await expect(shown(page, /^Say it back/)).toBeVisible();
  await expect(shown(page, /^Say it back/)).toBeHidden();
  expect(await readMotion(page)).toEqual([]);

  // The watcher does see a ring fill and a control move, once they may.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(() => readMotion(page)).toContain('stroke-dashoffset');
  await press(page, 'Close');
  await press(page, /^Pause length/);
  await expect.poll(() => readMotion(page)).toContain('transform');
});
