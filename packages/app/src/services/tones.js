import { callAudio } from './telephony/callAudio';

export const createTones = () => ({
  /** Replaces whatever sounds now; null is silence. The system phone rings. */
  play: name => callAudio.playTone(name === 'ringtone' ? null : name)
});
