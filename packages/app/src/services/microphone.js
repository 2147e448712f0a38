import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync
} from 'expo-audio';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

// Asked now, because headsets are looked for only as a call starts. A refusal
// leaves the other routes working.
const askForHeadsets = () =>
  Platform.OS === 'android' &&
  Platform.Version >= ANDROID_12 &&
  PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);

const isGranted = async () => (await getRecordingPermissionsAsync()).granted;

export const microphone = {
  isGranted,
  /** Asks if need be. Gives 'granted', 'denied' or 'missing'. */
  request: async () => {
    // Asking needs a window, and a call may be accepted before there is one.
    if (await isGranted()) return 'granted';
    if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
    await askForHeadsets();
    return 'granted';
  },
  openSettings: () => Linking.openSettings()
};
