import * as Keychain from 'react-native-keychain';

const serviceFor = name => ({ service: `streamside.${name}` });

export const get = async name =>
  (await Keychain.getGenericPassword(serviceFor(name))).password;

export const set = (name, text) =>
  Keychain.setGenericPassword(name, text, {
    ...serviceFor(name),
    // Reminders and the car run while the phone is locked.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

export const remove = name => Keychain.resetGenericPassword(serviceFor(name));
