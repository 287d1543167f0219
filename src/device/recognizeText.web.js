import { OCR_FOLDER, OCR_MODELS } from '../constants/ocr.js';
import { Refusal } from '../rules/Refusal.js';

const folder = `/${OCR_FOLDER}`;

const recognize = async (uri, language, errorHandler) => {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  // Without all three paths, tesseract.js would fetch from a public host.
  const worker = await createWorker(OCR_MODELS[language], OEM.LSTM_ONLY, {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    workerBlobURL: false,
    errorHandler,
  });
  try {
    // Read as one block, a table keeps its rows.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
    return (await worker.recognize(uri, { rotateAuto: true })).data.text;
  } finally {
    await worker.terminate();
  }
};

// A model that fails to load is reported only to the handler.
export const recognizeText = (uri, language) =>
  new Promise((resolve, reject) => {
    const fail = cause =>
      reject(new Refusal('plans.errors.photoInBrowser', undefined, { cause }));
    recognize(uri, language, fail).then(resolve, fail);
  });
