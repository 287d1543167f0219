import { chooseFile } from './chooseFile.web.js';

export const pickFile = async maxBytes => {
  const file = await chooseFile(maxBytes);
  return file
    ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
    : null;
};
