import account from './account.json';
import alerts from './alerts.json';
import calls from './calls.json';
import common from './common.json';
import contacts from './contacts.json';
import directory from './directory.json';
import history from './history.json';
import keypad from './keypad.json';
import messages from './messages.json';
import pin from './pin.json';
import presence from './presence.json';
import recordings from './recordings.json';
import settings from './settings.json';
import telephony from './telephony.json';
import voicemail from './voicemail.json';

export default [
  account,
  alerts,
  calls,
  common,
  contacts,
  directory,
  history,
  keypad,
  messages,
  pin,
  presence,
  recordings,
  settings,
  telephony,
  voicemail
];
