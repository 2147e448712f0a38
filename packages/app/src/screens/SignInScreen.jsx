import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { SignInForm } from './signIn/SignInForm';
import icon from '../../assets/logo.png';
import { ConfirmDialog } from '../components/Dialogs';
import { Dropdown } from '../components/Fields';
import { Column, Page } from '../components/Panes';
import { Caption, Title } from '../components/Typography';
import { LANGUAGE_CHOICES } from '../rules/language';
import { addressFor } from '../rules/serverAddress';
import { codeSignInSchema, signInSchema } from '../rules/signInForm';
import { useAccess } from '../store/access';
import { usePreferences } from '../store/preferences';
import { useRuntime } from '../storeHooks';
import { space } from '../theme';

const whySignedOut = ({ sealedBy }) => ({
  code: sealedBy === 'wrong_credentials' ? 'password_changed' : sealedBy
});

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { adapters, redeemCode, signIn } = useRuntime();
  const { language, choose } = usePreferences();
  const sealed = useAccess(state => state.sealed);
  const [usesCode, setUsesCode] = useState(false);
  const [isReplacing, setReplacing] = useState(false);

  const connect = async (values, { setStatus, replaceSealed }) => {
    setStatus(null);
    try {
      if (usesCode) await redeemCode(values);
      // The code is spent, so a second try goes by the new password.
      setUsesCode(false);
      await signIn(values, { replaceSealed });
    } catch (error) {
      if (error.code === 'other_account') setReplacing(true);
      else setStatus(error);
    }
  };

  const form = useFormik({
    initialValues: {
      address: sealed ? addressFor(sealed) : adapters.defaultServerAddress,
      username: sealed?.username ?? '',
      code: '',
      password: ''
    },
    initialStatus: sealed && whySignedOut(sealed),
    validationSchema: usesCode ? codeSignInSchema : signInSchema,
    onSubmit: connect
  });

  return (
    <Page>
      <Column centered style={styles.form}>
        <View style={styles.brand}>
          <Image aria-hidden source={icon} style={styles.icon} />
          <Title>{t('common.product')}</Title>
          <Caption centered>
            {t(usesCode ? 'account.codeHint' : 'account.signInHint')}
          </Caption>
        </View>
        <FormikProvider value={form}>
          <SignInForm usesCode={usesCode} onUseCode={setUsesCode} />
        </FormikProvider>
        <Dropdown
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          value={language}
          onChange={chosen => choose({ language: chosen })}
        />
      </Column>
      {isReplacing && sealed && (
        <ConfirmDialog
          title={t('account.replaceTitle')}
          message={t('account.replaceMessage', { name: sealed.displayName })}
          confirmLabel={t('account.replace')}
          onConfirm={() =>
            connect(form.values, { ...form, replaceSealed: true })
          }
          onClose={() => setReplacing(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  form: { gap: 15 },
  brand: { alignItems: 'center', gap: space.near, marginBottom: space.tight },
  icon: { width: 64, height: 64, borderRadius: 16 }
});
