import { wireCalls } from './calls';
import { wireContacts } from './contacts';
import { wireDirectory } from './directory';
import { wireLine } from './line';
import { wireMessages } from './messages';
import { wirePresence } from './presence';
import { wireRecordings } from './recordings';
import { wireServerLink } from './serverLink';
import { wireTelephony } from './telephony';
import { wireVoicemail } from './voicemail';

/**
 * Each is called as `wire(session, runtime)` and gives the stores that it adds
 * to the session. It may use those that stand before it.
 */
export const FEATURES = [
  wireDirectory,
  wireContacts,
  wireCalls,
  wireRecordings,
  wireMessages,
  wirePresence,
  wireTelephony,
  wireVoicemail,
  wireLine,
  wireServerLink
];
