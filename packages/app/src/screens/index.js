export { CallDetailsScreen } from './CallDetailsScreen';
export { HistoryScreen } from './HistoryScreen';
export { InCallScreen } from './InCallScreen';
export { IncomingCallScreen } from './IncomingCallScreen';
export { KeypadScreen } from './KeypadScreen';
export { PreferencesScreen } from './PreferencesScreen';
export { SignInScreen } from './SignInScreen';
export { StartScreen } from './StartScreen';
