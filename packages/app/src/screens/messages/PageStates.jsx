import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/Controls';
import {
  Banner,
  EmptyState,
  FailedState,
  LoadingState
} from '../../components/Notices';
import { Caption } from '../../components/Typography';
import { useAccount } from '../../store/account';
import { size, space, useTheme } from '../../theme';

export const OfflineBanner = () => {
  const { t } = useTranslation();
  if (useAccount(account => account.isServerConnected)) return null;
  return (
    <Banner
      icon="wifi-off"
      text={t('messages.offline')}
      style={styles.banner}
    />
  );
};

/** In place of a list whose first page has not come. Takes useOnDemand's answer. */
export const FirstPageState = ({ status, retry }) => {
  const { t } = useTranslation();
  if (status === 'failed') return <FailedState onRetry={retry} />;
  if (status !== 'offline') return <LoadingState />;
  return (
    <EmptyState
      icon="wifi-off"
      title={t('messages.notLoaded')}
      hint={t('messages.notLoadedHint')}
    />
  );
};

/** At the old end of a list, where the next page will go. */
export const NextPageState = ({ status, hasMore, retry }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.edge}>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      )}
      {status === 'offline' && (
        <Caption centered>{t('messages.earlierOffline')}</Caption>
      )}
      {hasMore && ['idle', 'failed'].includes(status) && (
        <ActionButton
          kind="plain"
          label={t('messages.loadOlder')}
          onPress={retry}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginVertical: space.tight },
  // As high with nothing to say, so that the rows beside it stay put.
  edge: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.gutter
  }
});
