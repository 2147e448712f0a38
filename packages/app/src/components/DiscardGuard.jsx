import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './Dialogs';

/** Asks before its screen is left, by any way, with `hasChanges` unsaved. */
export const DiscardGuard = ({ hasChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, holdAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => holdAction(data.action));
  if (!heldAction) return null;
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => holdAction(null)}
    />
  );
};
