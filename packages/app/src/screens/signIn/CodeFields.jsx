import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/Controls';
import { FormField } from '../../components/Fields';
import { Banner } from '../../components/Notices';
import { useRuntime } from '../../storeHooks';

/** Asks for a sign-in code, and takes it or one that the administrator printed. */
export const CodeFields = () => {
  const { t } = useTranslation();
  const { requestCode } = useRuntime();
  const { values, setStatus, setTouched } = useFormikContext();
  const [progress, setProgress] = useState('unsent');

  const send = async () => {
    const errors = await setTouched({ address: true, username: true });
    if (errors.address || errors.username) return;
    setStatus(null);
    setProgress('sending');
    try {
      await requestCode(values);
      setProgress('sent');
    } catch (error) {
      setProgress('unsent');
      setStatus(error);
    }
  };

  return (
    <>
      <ActionButton
        kind="outlined"
        label={t('account.sendCode')}
        busy={progress === 'sending'}
        onPress={send}
      />
      {progress === 'sent' && (
        <Banner tone="accent" icon="mail" text={t('account.codeSent')} />
      )}
      <FormField
        name="code"
        label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </>
  );
};
