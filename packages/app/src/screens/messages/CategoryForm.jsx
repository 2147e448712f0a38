import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNamedCategories } from './names';
import { DialogButtons } from '../../components/Dialogs';
import { FormField } from '../../components/Fields';
import { Banner } from '../../components/Notices';
import { categoryFormSchema } from '../../rules/messageForms';
import { refusalKeys } from '../../rules/refusalKeys';
import { useCategories } from '../../store/messageLists';
import { useRuntime } from '../../storeHooks';

/** The inside of a dialog that renames `category`, or makes a new one. */
export const CategoryForm = ({ category, onSaved, onCancel }) => {
  const { t } = useTranslation();
  const { newId } = useRuntime().adapters;
  const [id] = useState(() => category?.id ?? newId());
  const save = useCategories(state => (category ? state.change : state.add));
  const others = useNamedCategories().filter(other => other.id !== id);

  const submit = ({ name }, { setStatus }) =>
    save({ id, name }).then(onSaved, error => setStatus(refusalKeys(error)));

  return (
    <Formik
      initialValues={{ name: category?.name ?? '' }}
      validationSchema={categoryFormSchema(others.map(other => other.name))}
      onSubmit={submit}
    >
      {({ submitForm, isSubmitting, status }) => (
        <>
          <FormField
            autoFocus
            name="name"
            label={t('messages.categories.name')}
            enterKeyHint="done"
            onSubmitEditing={() => !isSubmitting && submitForm()}
          />
          {status && <Banner tone="negative" text={t(status)} />}
          <DialogButtons
            label={t('common.save')}
            busy={isSubmitting}
            onPress={submitForm}
            onCancel={onCancel}
          />
        </>
      )}
    </Formik>
  );
};
