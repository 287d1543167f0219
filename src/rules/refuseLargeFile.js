import { Refusal } from './Refusal.js';

export const refuseLargeFile = (bytes, maxBytes) => {
  if (bytes > maxBytes) {
    throw new Refusal('errors.fileTooLarge', {
      megabytes: maxBytes / 1024 / 1024,
    });
  }
};
