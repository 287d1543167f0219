import { LIMITS } from '../constants/limits.js';
import { chooseFile } from './chooseFile.web.js';

export const pickPhoto = async attributes => {
  const file = await chooseFile(LIMITS.mediaBytes, {
    accept: 'image/*',
    ...attributes,
  });
  if (!file) {
    return null;
  }
  const uri = URL.createObjectURL(file);
  return { uri, discard: async () => URL.revokeObjectURL(uri) };
};
