import * as SecureStore from 'expo-secure-store';

// The default throws while the phone is locked, which is when calls come in.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
};

export const secrets = {
  get: name => SecureStore.getItemAsync(name, options),
  set: (name, text) => SecureStore.setItemAsync(name, text, options),
  remove: name => SecureStore.deleteItemAsync(name, options)
};
