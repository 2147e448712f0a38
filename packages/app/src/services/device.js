import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { getLocales } from 'expo-localization';

import { createApi } from './api';
import { foreground } from './foreground';
import { claimInstance } from './instance';
import { microphone } from './microphone';
import { network } from './network';
import { ownServerAddress } from './ownServerAddress';
import { createRealtime } from './realtime';
import { secrets } from './secrets';
import { storage } from './storage';
import { createTones } from './tones';

export const createDeviceAdapters = () => ({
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
