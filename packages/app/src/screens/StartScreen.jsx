import { useTranslation } from 'react-i18next';

import { EmptyState, FailedState, LoadingState } from '../components/Notices';
import { useRuntime } from '../storeHooks';

export const StartScreen = ({ phase }) => {
  const { t } = useTranslation();
  const { start } = useRuntime();
  if (phase === 'broken') return <FailedState onRetry={start} />;
  if (phase !== 'openElsewhere') return <LoadingState />;
  return (
    <EmptyState
      icon="copy"
      title={t('common.openElsewhere')}
      hint={t('common.openElsewhereHint')}
    />
  );
};
