import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View
} from 'react-native';

import { ActionButton, ButtonRow, IconButton } from './Controls';
import { useIsConcealed } from './Layers';
import { ListRow } from './Rows';
import { Body, Glyph, Title } from './Typography';
import { useReturnedFocus } from './focus';
import { size, space, themedStyles } from '../theme';
import { useBrowserBack } from './goingBack';

/**
 * Shown while mounted. With `closeLabel` it ends in a button that closes it,
 * as a tap beside it does. A Modal lies over everything, so it yields to calls.
 */
export const Dialog = ({ title, closeLabel, onClose, children }) => {
  const styles = useStyles();
  useReturnedFocus();
  useBrowserBack(onClose);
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
        {closeLabel && (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={null}
            onPress={onClose}
            style={styles.outside}
          />
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Title>{title}</Title>
          {children}
          {closeLabel && (
            <ActionButton
              kind="outlined"
              label={closeLabel}
              onPress={onClose}
            />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** Cancel, beside the dialog's main button, which takes the other props. */
export const DialogButtons = ({ onCancel, ...main }) => {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <ActionButton
        kind="outlined"
        label={t('common.cancel')}
        onPress={onCancel}
      />
      <ActionButton {...main} />
    </ButtonRow>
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

/** Deletes once its question, `title` and `message`, is answered. */
export const DeleteButton = ({
  title,
  message,
  iconOnly = false,
  label,
  onDelete
}) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const button = {
    icon: 'trash-2',
    label: label ?? t('common.delete'),
    onPress: () => setAsking(true)
  };
  return (
    <>
      {iconOnly ? (
        <IconButton color="inkMuted" {...button} />
      ) : (
        <ActionButton kind="outlined" {...button} />
      )}
      {isAsking && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

/** A dialog's choices, each `{ icon, label, color?, onPress }` or false. */
export const MenuRows = ({ choices }) => (
  <View style={useStyles().menu}>
    {choices.filter(Boolean).map(({ icon, label, color = 'ink', onPress }) => (
      <ListRow
        key={label}
        leading={<Glyph name={icon} color={color} />}
        title={label}
        titleProps={{ color, numberOfLines: 2 }}
        onPress={onPress}
      />
    ))}
  </View>
);

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim
  },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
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
  menu: { marginHorizontal: -space.gutter, marginVertical: -space.near }
}));
