import { MAX_TEMPLATE_BODY_LENGTH } from '@jarang/shared/messages.js';
import { Formik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, IconButton } from '../components/Controls';
import { ConfirmDialog } from '../components/Dialogs';
import { DiscardGuard } from '../components/DiscardGuard';
import { FormField } from '../components/Fields';
import { TitleHeader } from '../components/Headers';
import { Banner } from '../components/Notices';
import { Column, Page } from '../components/Panes';
import { Caption } from '../components/Typography';
import { useRuntime } from '../context';
import { templateFormSchema } from '../rules/messageForms';
import { refusalKeys } from '../rules/refusalKeys';
import { useTemplates } from '../store/messageLists';
import { useNotices } from '../store/notices';
import { space } from '../theme';

const DeleteButton = ({ id, onDeleted }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const remove = useTemplates(state => state.remove);
  const showFailure = useNotices(state => state.showFailure);
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('messages.templates.deleteTitle')}
          message={t('messages.templates.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(id).then(onDeleted, showFailure)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

/** Edits the route's `template`, or makes a new one. */
export const TemplateEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const template = route.params?.template;
  const { newId } = useRuntime().adapters;
  const [id] = useState(() => template?.id ?? newId());
  const save = useTemplates(state => (template ? state.change : state.add));

  // Leaving waits for a render, in which the guard stands down.
  const [isDone, setDone] = useState(false);
  const finish = () => setDone(true);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const submit = (values, { setStatus }) =>
    save({ id, ...values }).then(finish, error =>
      setStatus(refusalKeys(error))
    );

  return (
    <Formik
      initialValues={{
        title: template?.title ?? '',
        body: template?.body ?? ''
      }}
      validationSchema={templateFormSchema}
      onSubmit={submit}
    >
      {({ values, dirty, submitForm, isSubmitting, status }) => (
        <Page>
          <TitleHeader
            title={t(`messages.templates.${template ? 'edit' : 'new'}`)}
            onBack={navigation.goBack}
          >
            {template && <DeleteButton id={id} onDeleted={finish} />}
          </TitleHeader>
          <Column>
            <FormField name="title" label={t('messages.templates.name')} />
            <View>
              <FormField
                multiline
                name="body"
                label={t('messages.templates.body')}
              />
              <Caption style={styles.length}>
                {t('messages.length', {
                  length: values.body.length,
                  limit: MAX_TEMPLATE_BODY_LENGTH
                })}
              </Caption>
            </View>
            {status && <Banner tone="negative" text={t(status)} />}
            <ActionButton
              label={t('common.save')}
              busy={isSubmitting}
              onPress={submitForm}
            />
          </Column>
          <DiscardGuard hasChanges={dirty && !isDone} />
        </Page>
      )}
    </Formik>
  );
};

const styles = StyleSheet.create({
  length: { marginTop: space.tight, textAlign: 'right' }
});
