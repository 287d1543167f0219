import fs from 'node:fs';
import path from 'node:path';
import { OCR_FOLDER, OCR_MODELS } from '../src/constants/ocr.js';

const FILES = [
  'tesseract.js/dist/worker.min.js',
  // The worker fetches the one that suits the browser's processor.
  ...['', '-simd', '-relaxedsimd'].map(
    kind => `tesseract.js-core/tesseract-core${kind}-lstm.wasm.js`,
  ),
  ...Object.values(OCR_MODELS).map(
    model =>
      `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`,
  ),
];

/** A Vite plugin. The files stay out of `assets/`, so only a photo import fetches them. */
export const copyRecognizer = {
  name: 'copy-recognizer',
  writeBundle: ({ dir }) =>
    FILES.forEach(file =>
      fs.cpSync(
        path.join('node_modules', file),
        path.join(dir, OCR_FOLDER, path.basename(file)),
      ),
    ),
};
