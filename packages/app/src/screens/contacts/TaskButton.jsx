import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/Controls';
import { Banner } from '../../components/Notices';
import { refusalKeys } from '../../rules/refusalKeys';
import { space } from '../../theme';

/** Runs `task`, and shows its failure in place: a dialog would hide a toast. */
export const TaskButton = ({ task, ...props }) => {
  const { t } = useTranslation();
  const [{ isBusy, failure }, setProgress] = useState({});
  const run = () => {
    setProgress({ isBusy: true });
    task().then(
      () => setProgress({}),
      error => setProgress({ failure: refusalKeys(error) })
    );
  };
  return (
    <View style={{ gap: space.near }}>
      <ActionButton kind="outlined" busy={isBusy} onPress={run} {...props} />
      {failure && <Banner tone="negative" text={t(failure)} />}
    </View>
  );
};
