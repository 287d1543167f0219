import { Refusal } from '../../rules/Refusal.js';

const loadProgrammes = () => import('./programmes/index.js');

export const itemsOfAll = async (
  source,
  parts = source.parts,
  isWanted = () => true,
) => {
  const items = [];
  for (const part of parts) {
    if (!isWanted()) {
      break;
    }
    items.push(...(await source.itemsOf(part)));
  }
  return items;
};

const placeIn = (items, ref) => {
  for (const [index, { marks }] of items.entries()) {
    const mark = marks.find(each => each.ref === ref);
    if (mark) {
      return { index, positionMs: mark.ms };
    }
  }
  return { index: 0, positionMs: 0 };
};

/**
 * Hands a programme to the platform in two steps: the first part, so that sound
 * starts at once, and then all the others.
 */
export const createQueueLoader = account => {
  const { player, hasVoice } = account.device;
  let latest = 0;
  let growing = null;

  const open = async (programme, failedParts) =>
    (await loadProgrammes()).openProgramme(account, programme, failedParts);

  const warmUp = async () => {
    const narrations = await account.narration.list();
    await Promise.all([
      loadProgrammes(),
      ...narrations.map(({ id }) => account.library.open(id)),
    ]);
  };

  const whenStarted = () =>
    new Promise(resolve => {
      const stopHearing = player.onState(({ status }) => {
        if (status !== 'loading') {
          stopHearing();
          resolve();
        }
      });
    });

  /** After `failedParts`, the device's voice reads those and whatever needs the network. */
  const load = async (programme, from = {}, failedParts = []) => {
    const turn = (latest += 1);
    const source = await open(programme, failedParts);
    const { parts, loop = false, reach = [Infinity, Infinity] } = source;
    const { part, ref, after } = source.locate?.(from) ?? from;
    if (failedParts.length > 0 && !(await hasVoice(source.languageOf(part)))) {
      throw new Refusal('listening.errors.noVoice');
    }

    const first = after
      ? parts.indexOf(after) + 1
      : Math.max(parts.indexOf(part), 0);
    let next = first;
    let items = [];
    while (items.length === 0) {
      if (next === parts.length) {
        throw new Refusal('listening.errors.nothingToPlay');
      }
      items = await source.itemsOf(parts[next]);
      next += 1;
    }

    const grow = async () => {
      const [back, ahead] = reach;
      // A long queue would go on being read after a stop, and hold the next one up.
      const isWanted = () => turn === latest;
      const earlier = await itemsOfAll(
        source,
        parts.slice(Math.max(first - back, 0), first),
        isWanted,
      );
      const later = await itemsOfAll(
        source,
        parts.slice(next, next + ahead),
        isWanted,
      );
      return isWanted() && player.extend(earlier, later);
    };
    if (turn === latest) {
      // If the rest cannot be read, the first part still plays.
      growing = whenStarted()
        .then(grow)
        .catch(() => {});
      await player.load(
        { programme: JSON.stringify(programme), loop, items },
        placeIn(items, ref),
      );
    }
  };

  return {
    warmUp,
    open,
    load,
    whenWhole: () => growing,
    cancel: () => {
      latest += 1;
    },
  };
};
