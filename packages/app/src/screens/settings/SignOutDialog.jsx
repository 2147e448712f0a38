import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/Dialogs';
import { useRuntime } from '../../storeHooks';

export const SignOutDialog = ({ onClose, children }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      onConfirm={useRuntime().signOut}
      onClose={onClose}
    >
      {children}
    </ConfirmDialog>
  );
};
