import { MAX_TEMPLATE_BODY_LENGTH } from '@jarang/shared/messages.js';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../components/Dialogs';
import { EditorPage } from '../components/EditorPage';
import { FormField } from '../components/Fields';
import { templateFormSchema } from '../rules/messageForms';
import { refusalKeys } from '../rules/refusalKeys';
import { useTemplates } from '../store/messageLists';
import { useNotices } from '../store/notices';
import { useRuntime } from '../storeHooks';

/** Edits the route's `template`, or makes a new one. */
export const TemplateEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const template = route.params?.template;
  const { newId } = useRuntime().adapters;
  const [id] = useState(() => template?.id ?? newId());
  const save = useTemplates(state => (template ? state.change : state.add));

  const remove = useTemplates(state => state.remove);
  const showFailure = useNotices(state => state.showFailure);
  const [isDone, setDone] = useState(false);
  const finish = () => setDone(true);

  const form = useFormik({
    initialValues: { title: template?.title ?? '', body: template?.body ?? '' },
    validationSchema: templateFormSchema,
    onSubmit: (values, { setStatus }) =>
      save({ id, ...values }).then(finish, error =>
        setStatus(refusalKeys(error))
      )
  });

  return (
    <EditorPage
      title={t(`messages.templates.${template ? 'edit' : 'new'}`)}
      form={form}
      fault={form.status && t(form.status)}
      isDone={isDone}
    >
      <FormField
        name="title"
        label={t('messages.templates.name')}
        autoFocus={!template}
      />
      <FormField
        multiline
        name="body"
        label={t('messages.templates.body')}
        limit={MAX_TEMPLATE_BODY_LENGTH}
      />
      {template && (
        <DeleteButton
          title={t('messages.templates.deleteTitle')}
          message={t('messages.templates.deleteMessage')}
          onDelete={() => remove(id).then(finish, showFailure)}
        />
      )}
    </EditorPage>
  );
};
