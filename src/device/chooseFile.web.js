import { refuseLargeFile } from '../rules/refuseLargeFile.js';

/** Opens the browser's file dialog. Resolves a File, or undefined on cancel. */
export const chooseFile = async (maxBytes, attributes) => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...attributes,
  });
  await new Promise(resolve =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
  );
  const [file] = input.files;
  refuseLargeFile(file?.size, maxBytes);
  return file;
};
