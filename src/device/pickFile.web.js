import { refuseLargeFile } from '../rules/refuseLargeFile.js';

export const pickFile = async maxBytes => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
  });
  await new Promise(resolve =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
  );
  const [file] = input.files;
  if (!file) {
    return null;
  }
  refuseLargeFile(file.size, maxBytes);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
