import { setStringAsync } from 'expo-clipboard';

export const createMessageAdapters = () => ({
  /** Resolves to false where a browser refuses the clipboard. */
  copyText: text => setStringAsync(text)
});
