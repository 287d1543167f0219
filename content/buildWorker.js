import { parentPort, workerData } from 'node:worker_threads';
import { buildLibrary } from './buildLibrary.js';

await buildLibrary(workerData, progress => parentPort.postMessage(progress));
