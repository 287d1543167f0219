export const loadSodium = async () => {
  const [{ default: sodium }, { toBase64, fromBase64 }] = await Promise.all([
    import('react-native-libsodium'),
    import('@exodus/bytes/base64.js'),
  ]);
  await sodium.ready;
  return { sodium, toBase64, fromBase64 };
};

export const isServedByServer = true;
