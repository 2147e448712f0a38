import { afterPressing, inSettings, onScreen, scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Settings', component: Navigation };

export const Plain = onScreen('Preferences');

export const NotificationsDenied = inSettings('notifications', ({ session }) =>
  session.alertPermission.setState({ answer: 'denied' })
);

export const DoNotDisturbWithVoicemail = scene(({ runtime, session }) => {
  runtime.preferences.getState().choose({ doNotDisturb: true });
  session.voicemail.setState({
    isOffered: true,
    isWaiting: true,
    newCount: 2,
    number: '*97'
  });
});

export const Security = inSettings('security', ({ runtime }) =>
  runtime.lock.getState().setPin('1234')
);
export const LanguageAndTheme = inSettings('appearance');
export const Account = inSettings('account');
export const SigningOut = afterPressing(Account, 'account.signOut');
