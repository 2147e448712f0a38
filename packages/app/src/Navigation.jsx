import { NoticeHost } from './navigation/NoticeHost';
import { SignedIn } from './navigation/SignedIn';
import { SignInScreen, StartScreen } from './screens';
import { useAccess } from './store/access';
import { SessionContext } from './storeHooks';

const PhaseScreen = () => {
  const phase = useAccess(state => state.phase);
  const session = useAccess(state => state.session);
  if (phase === 'signedOut') return <SignInScreen />;
  if (!session) return <StartScreen phase={phase} />;
  return (
    <SessionContext value={session}>
      <SignedIn />
    </SessionContext>
  );
};

export const Navigation = () => (
  <>
    <PhaseScreen />
    <NoticeHost />
  </>
);
