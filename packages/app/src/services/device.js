import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { alerts } from './alerts';
import { createApi } from './api';
import { deviceName } from './deviceName';
import { files } from './files';
import { foreground } from './foreground';
import { claimInstance } from './instance';
import { links } from './links';
import { microphone } from './microphone';
import { network } from './network';
import { ownServerAddress } from './ownServerAddress';
import { createRealtime } from './realtime';
import { recordingFiles } from './recordingFiles';
import { openPlayer } from './recordingPlayer';
import { secrets } from './secrets';
import { storage } from './storage';
import { telephony } from './telephony';
import { createTones } from './tones';
import manifest from '../../package.json';

export const createDeviceAdapters = () => ({
  ...telephony,
  alerts,
  appVersion: manifest.version,
  claimInstance,
  // Resolves to false where a browser refuses the clipboard.
  copyText: text => setStringAsync(text),
  createApi,
  createRealtime,
  defaultServerAddress: ownServerAddress,
  deviceName,
  files,
  foreground,
  links,
  locales: getLocales().map(locale => locale.languageTag),
  microphone,
  network,
  newId: randomUUID,
  openPlayer,
  recordingFiles,
  secrets,
  storage,
  tones: createTones()
});
