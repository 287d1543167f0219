import { MINUTE_MS } from '../constants/time.js';
import { copyText } from './clipboard';

const DOWNLOAD_GRACE_MS = MINUTE_MS;

export const shareText = async text => {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Many desktop browsers have no share sheet.
    if (error.name !== 'AbortError') {
      await copyText(text);
      return 'copied';
    }
  }
};

export const shareFile = async ({ name, type, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
};
