import { modelName, osName, osVersion } from 'expo-device';

export const deviceName = [modelName, osName, osVersion]
  .filter(Boolean)
  .join(' ');
