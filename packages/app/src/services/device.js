import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { alerts } from './alerts';
import { createApi } from './api';
import { createContactAdapters } from './contactAdapters';
import { deviceName } from './deviceName';
import { foreground } from './foreground';
import { claimInstance } from './instance';
import { links } from './links';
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
import manifest from '../../package.json';

export const createDeviceAdapters = () => ({
  ...createRecordingAdapters(),
  ...createContactAdapters(),
  ...createMessageAdapters(),
  ...createTelephonyAdapters(),
  alerts,
  appVersion: manifest.version,
  claimInstance,
  createApi,
  createRealtime,
  defaultServerAddress: ownServerAddress,
  deviceName,
  foreground,
  links,
  locales: getLocales().map(locale => locale.languageTag),
  microphone,
  network,
  newId: randomUUID,
  secrets,
  storage,
  tones: createTones()
});
