import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { ActionButton } from './Controls';
import { useIsConcealed } from './Panes';
import { Body, Title } from './Typography';
import { size, space, themedStyles } from '../theme';

/** Shown while mounted. A Modal lies over everything, so it yields to calls. */
export const Dialog = ({ title, onClose, children }) => {
  const styles = useStyles();
  if (useIsConcealed()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Title>{title}</Title>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** Cancel, beside the dialog's main button, which takes the other props. */
export const DialogButtons = ({ onCancel, ...main }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <ActionButton
        kind="outlined"
        label={t('common.cancel')}
        onPress={onCancel}
        style={styles.button}
      />
      <ActionButton style={styles.button} {...main} />
    </View>
  );
};

/** Asks before something that cannot be undone. Either answer closes it. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children
}) => (
  <Dialog title={title} onClose={onClose}>
    <Body>{message}</Body>
    {children}
    <DialogButtons
      kind="danger"
      label={confirmLabel}
      onCancel={onClose}
      onPress={() => {
        onClose?.();
        onConfirm?.();
      }}
    />
  </Dialog>
);

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim
  },
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: size.form,
    maxHeight: '85%',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page
  },
  content: { padding: space.gutter, gap: space.gutter },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.near },
  button: { flexGrow: 1 }
}));
