import { onTab, scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Keypad', component: Navigation };

export const Registered = scene();

export const MissedCalls = scene(({ session }) =>
  Promise.all(['first', 'second'].map(session.missedCalls.getState().add))
);

export const Suggestions = onTab('Keypad', () => ({ number: '21' }));

export const BadNumber = onTab('Keypad', () => ({ number: '20a5' }));

export const Offline = scene(({ session }) =>
  session.account.setState({
    registrationState: 'offline',
    registrationReason: 'pbx_unreachable'
  })
);

export const MicrophoneDenied = scene(({ session }) =>
  session.calls.setState({ microphoneAccess: 'denied' })
);

export const ConnectingWithLongName = scene(({ session }) =>
  session.account.setState({
    displayName: 'Abdurahmonxoʻjayeva Gulchehrabonu',
    registrationState: 'connecting'
  })
);
