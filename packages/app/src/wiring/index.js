import { wireAlerts } from './alerts';
import { wireCalls } from './calls';
import { wireContacts } from './contacts';
import { wireCutOffCalls } from './cutOffCalls';
import { wireDiagnostics } from './diagnostics';
import { wireDirectory } from './directory';
import { wireDoNotDisturb } from './doNotDisturb';
import { wireLine } from './line';
import { wireMessages } from './messages';
import { wirePresence } from './presence';
import { wirePush } from './push';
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
  wireCutOffCalls,
  wireRecordings,
  wireMessages,
  wirePresence,
  wireTelephony,
  wireVoicemail,
  wireAlerts,
  wirePush,
  wireDoNotDisturb,
  wireDiagnostics,
  wireLine,
  wireServerLink
];
