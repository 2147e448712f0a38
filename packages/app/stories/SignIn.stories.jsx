import { afterPressing, afterTyping, scene } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Sign-in', component: Navigation };

const inPhase = phase =>
  scene(({ runtime }) => runtime.access.setState({ phase }), { signIn: false });

export const Empty = inPhase('signedOut');
export const Starting = inPhase('starting');
export const OpenInAnotherTab = inPhase('openElsewhere');
export const FailedToStart = inPhase('broken');

export const AccountDisabled = scene(({ runtime, session }) =>
  runtime.access.setState({
    phase: 'signedOut',
    sealed: { ...session.account.getState(), sealedBy: 'account_disabled' }
  })
);
export const WrongFields = afterPressing(Empty, 'account.connect');
export const ByCode = afterPressing(Empty, 'account.useCode');
export const Languages = afterPressing(Empty, /: /);

const sendingCodes = scene(
  ({ server }) => {
    server.answers['POST /auth/code'] = () => {};
  },
  { signIn: false }
);

export const CodeSent = afterPressing(
  afterTyping(sendingCodes, 'account.username', 'aziz'),
  'account.useCode',
  'account.sendCode'
);
