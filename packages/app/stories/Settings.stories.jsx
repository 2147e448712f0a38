import { onScreen, scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Settings', component: Navigation };

export const Plain = onScreen('Preferences');

export const NotificationsDenied = onScreen('Preferences', ({ session }) =>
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
