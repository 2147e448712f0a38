import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync
} from 'expo-audio';
import { Linking } from 'react-native';

export const microphone = {
  /** Asks if need be. Gives 'granted', 'denied' or 'missing'. */
  request: async () =>
    (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied',
  isGranted: async () => (await getRecordingPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings()
};
