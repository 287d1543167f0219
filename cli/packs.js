import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { buildCore } from '../content/buildCore.js';
import { updateBundle } from '../content/bundle.js';
import { printProgress } from '../content/describeProgress.js';
import { IS_CHECKOUT } from '../content/places.js';
import { readSettings } from '../server/settings.js';

/** Builds the library on another thread, and keeps the server told of what it lacks. */
export const buildInBackground = server => {
  const { DATA_DIR, CONTENT_MIRROR, PACKS } = server.settings;
  const worker = new Worker(
    new URL('../content/buildWorker.js', import.meta.url),
    { workerData: { DATA_DIR, CONTENT_MIRROR, PACKS } },
  );
  worker.on('message', progress => {
    Object.assign(server.packProgress, progress);
    printProgress(progress);
  });
  worker.on('error', error => {
    const { waiting, failed } = server.packProgress;
    failed.push(...waiting.splice(0));
    console.error(`The library was not built. ${error.message}`);
  });
  // Settles on an error too, which the listener above reports.
  server.packProgress.firstReport = once(worker, 'message').catch(() => {});
  server.server.once('close', () => worker.terminate());
};

const buildPacks = async ids => {
  const settings = readSettings({
    ...process.env,
    PACKS: ids.join() || process.env.PACKS,
  });
  const { buildLibrary } = await import('../content/buildLibrary.js');
  await buildCore(settings);
  const failed = await buildLibrary(settings, printProgress);
  if (IS_CHECKOUT) {
    await updateBundle();
  }
  if (failed.length > 0) {
    process.exitCode = 1;
  } else {
    console.error('The packs are up to date.');
  }
};

export const packsCommand = program =>
  program
    .command('packs')
    .description('build the packs that are missing or out of date')
    .argument('[ids...]', 'only these packs')
    .action(buildPacks);
