import { afterPressing, onScreen, scene } from './scenes';
import { Navigation } from '../src/Navigation';
import { Column } from '../src/components/Panes';
import { AccountSection } from '../src/screens/settings/AccountSection';
import { AppearanceSection } from '../src/screens/settings/AppearanceSection';
import { SessionContext } from '../src/storeHooks';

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

const section = Section => ({
  render: (_, { loaded }) => (
    <SessionContext value={loaded.session}>
      <Column>
        <Section />
      </Column>
    </SessionContext>
  )
});

export const LanguageAndTheme = section(AppearanceSection);
export const Account = section(AccountSection);
export const SigningOut = afterPressing(Account, 'account.signOut');
