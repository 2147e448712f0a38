import {
  afterPressing,
  afterTyping,
  afterTypingPassword,
  scene
} from './scenes';
import { LOGIN } from '../../../dev/scripted/account.js';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Sign-in', component: Navigation };

const inPhase = phase =>
  scene(({ runtime }) => runtime.access.setState({ phase }), { signIn: false });

export const Empty = inPhase('signedOut');
export const Starting = inPhase('starting');
export const OpenInAnotherTab = inPhase('openElsewhere');
export const FailedToStart = inPhase('broken');

const disabled = details =>
  scene(({ runtime, session }) =>
    runtime.access.setState({
      phase: 'signedOut',
      sealed: {
        ...session.account.getState(),
        ...details,
        sealedBy: 'account_disabled'
      }
    })
  );

const connecting = (story, password) =>
  afterPressing(afterTypingPassword(story, password), 'account.connect');

export const AccountDisabled = disabled();
export const ErasingAnotherUser = connecting(
  disabled({ id: 'leaver', displayName: 'Abdurahmonxoʻjayeva Gulchehrabonu' }),
  LOGIN.password
);
export const WrongPassword = connecting(
  afterTyping(Empty, 'account.username', 'aziz'),
  'wrong'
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
