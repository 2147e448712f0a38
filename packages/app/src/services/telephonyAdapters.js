import { battery } from './battery';
import { createCallAudio } from './callAudio';

export const createTelephonyAdapters = () => ({
  battery,
  callAudio: createCallAudio()
});
