import account from './account.json';
import calls from './calls.json';
import common from './common.json';
import history from './history.json';
import keypad from './keypad.json';
import settings from './settings.json';

export default [account, calls, common, history, keypad, settings];
