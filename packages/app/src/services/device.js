import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { getLocales } from 'expo-localization';

import { createApi } from './api';
import { createContactAdapters } from './contactAdapters';
import { foreground } from './foreground';
import { claimInstance } from './instance';
import { createMessageAdapters } from './messageAdapters';
import { microphone } from './microphone';
import { network } from './network';
import { ownServerAddress } from './ownServerAddress';
import { createRealtime } from './realtime';
import { createRecordingAdapters } from './recordingAdapters';
import { secrets } from './secrets';
import { storage } from './storage';
import { createTelephonyAdapters } from './telephonyAdapters';
import { createTones } from './tones';

export const createDeviceAdapters = () => ({
  ...createRecordingAdapters(),
  ...createContactAdapters(),
  ...createMessageAdapters(),
  ...createTelephonyAdapters(),
  claimInstance,
  createApi,
  createRealtime,
  defaultServerAddress: ownServerAddress,
  deviceName: [modelName, osName].filter(Boolean).join(', '),
  foreground,
  locales: getLocales().map(locale => locale.languageTag),
  microphone,
  network,
  newId: randomUUID,
  secrets,
  storage,
  tones: createTones()
});
