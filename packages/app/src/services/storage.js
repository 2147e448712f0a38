import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. */
export const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys()
};
