import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeFields } from './CodeFields';
import { ActionButton } from '../../components/Controls';
import { FormField, PasswordField } from '../../components/Fields';
import { Banner } from '../../components/Notices';
import { refusalKeys } from '../../rules/refusalKeys';

export const SignInForm = ({ usesCode, onUseCode }) => {
  const { t } = useTranslation();
  const { values, status, isSubmitting, submitForm, resetForm } =
    useFormikContext();
  const username = useRef(null);
  const password = useRef(null);

  const switchWay = () => {
    resetForm({ values: { ...values, code: '', password: '' } });
    onUseCode(!usesCode);
  };

  return (
    <>
      <FormField
        name="address"
        label={t('account.address')}
        placeholder={t('account.addressExample')}
        inputMode="url"
        next={username}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        ref={username}
        name="username"
        label={t('account.username')}
        autoComplete="username"
        next={usesCode ? undefined : password}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {usesCode && <CodeFields />}
      <PasswordField
        ref={password}
        name="password"
        label={t(usesCode ? 'account.newPassword' : 'account.password')}
        autoComplete={usesCode ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => !isSubmitting && submitForm()}
      />
      {status && <Banner tone="negative" text={t(refusalKeys(status))} />}
      <ActionButton
        label={t('account.connect')}
        busy={isSubmitting}
        onPress={submitForm}
      />
      <ActionButton
        kind="plain"
        label={t(usesCode ? 'account.usePassword' : 'account.useCode')}
        onPress={switchWay}
      />
    </>
  );
};
