import { fromByteArray, toByteArray } from 'react-native-quick-base64';

export const loadSodium = async () => {
  const { default: sodium } = await import('react-native-libsodium');
  await sodium.ready;
  return { sodium, toBase64: fromByteArray, fromBase64: toByteArray };
};

// Whether the code that holds the key comes from the server, as a page does.
export const isServedByServer = false;
