import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhoneFields } from './contacts/PhoneFields';
import { ActionButton } from '../components/Controls';
import { DiscardGuard } from '../components/DiscardGuard';
import { FormField } from '../components/Fields';
import { TitleHeader } from '../components/Headers';
import { Banner } from '../components/Notices';
import { Column, Page } from '../components/Panes';
import { Caption } from '../components/Typography';
import {
  MAX_NOTES_LENGTH,
  contactSchema,
  nextPhone
} from '../rules/contactForm';
import { useContacts } from '../store/contacts';
import { space } from '../theme';

// Said under Save too, because the keyboard may hide the field at fault.
const faultOf = ({ status, submitCount, isValid }) => {
  if (submitCount > 0 && !isValid) return 'contacts.checkFields';
  return status === 'failed' ? 'contacts.notSaved' : null;
};

export const ContactEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id, name, number } = route.params ?? {};
  const contact = useContacts(state => state.find(id));
  const save = useContacts(state => state.save);
  const form = useFormik({
    initialValues: contact ?? {
      name: name ?? '',
      phones: [nextPhone([], number)],
      notes: ''
    },
    validationSchema: contactSchema,
    onSubmit: (values, { setStatus }) =>
      save(contactSchema.cast(values)).then(
        () => setStatus('saved'),
        () => setStatus('failed')
      )
  });

  // Leaves only once the guard has been drawn without changes to protect.
  const isSaved = form.status === 'saved';
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const fault = faultOf(form);
  return (
    <FormikProvider value={form}>
      <Page>
        <TitleHeader
          title={t(contact ? 'contacts.edit' : 'contacts.new')}
          onBack={navigation.goBack}
        >
          <ActionButton
            kind="plain"
            label={t('common.save')}
            disabled={form.isSubmitting || isSaved}
            onPress={form.submitForm}
          />
        </TitleHeader>
        {fault && (
          <Banner tone="negative" text={t(fault)} style={styles.banner} />
        )}
        <Column>
          <FormField
            name="name"
            label={t('contacts.name')}
            autoFocus={!contact}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <PhoneFields />
          <View>
            <FormField multiline name="notes" label={t('contacts.notes')} />
            <Caption style={styles.count}>
              {form.values.notes.length} / {MAX_NOTES_LENGTH}
            </Caption>
          </View>
        </Column>
        <DiscardGuard hasChanges={form.dirty && !isSaved} />
      </Page>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter },
  count: { position: 'absolute', right: 0 }
});
