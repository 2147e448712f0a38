import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { PhoneFields } from './contacts/PhoneFields';
import { EditorPage } from '../components/EditorPage';
import { FormField } from '../components/Fields';
import {
  contactSchema,
  MAX_NOTES_LENGTH,
  nextPhone
} from '../rules/contactForm';
import { useContacts } from '../store/contacts';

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

  return (
    <EditorPage
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
      form={form}
      fault={form.status === 'failed' && t('contacts.notSaved')}
      isDone={form.status === 'saved'}
    >
      <FormField
        name="name"
        label={t('contacts.name')}
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <PhoneFields />
      <FormField
        multiline
        name="notes"
        label={t('contacts.notes')}
        limit={MAX_NOTES_LENGTH}
      />
    </EditorPage>
  );
};
