import ended from '../../assets/sounds/ended.wav';
import ringback from '../../assets/sounds/ringback.wav';
import ringtone from '../../assets/sounds/ringtone.wav';
import waiting from '../../assets/sounds/waiting.wav';

export const toneFiles = {
  ringtone: { file: ringtone, loop: true },
  ringback: { file: ringback, loop: true },
  waiting: { file: waiting, loop: true },
  ended: { file: ended, loop: false }
};
