import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, IconButton } from './Controls';
import { DiscardGuard } from './DiscardGuard';
import { TitledPage } from './Headers';
import { Banner } from './Notices';
import { Column } from './Panes';
import { size, space } from '../theme';
import { useHasLargeText } from './useHasLargeText';

/**
 * The screen around a Formik `form`, which leaves once `isDone`. Save and the
 * `fault` stand at the top, where the keyboard cannot hide them.
 */
export const EditorPage = ({ title, form, fault, isDone, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasWrongFields = form.submitCount > 0 && !form.isValid;
  const warning = hasWrongFields ? t('common.checkFields') : fault;
  const hasLargeText = useHasLargeText();
  const save = {
    label: t('common.save'),
    disabled: form.isSubmitting || isDone,
    onPress: form.submitForm
  };

  // Leaves only once the guard has been drawn without changes to protect.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <FormikProvider value={form}>
      <TitledPage
        narrow
        title={title}
        onBack={navigation.goBack}
        actions={
          hasLargeText ? (
            <IconButton icon="check" color="accent" {...save} />
          ) : (
            <ActionButton kind="plain" {...save} />
          )
        }
      >
        {warning && (
          <Banner tone="negative" text={warning} style={styles.banner} />
        )}
        <Column style={styles.fields}>{children}</Column>
        <DiscardGuard hasChanges={form.dirty && !isDone} />
      </TitledPage>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter },
  fields: { maxWidth: size.list }
});
