import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import icon from '../../assets/icon.png';
import { ActionButton } from '../components/Controls';
import { Dropdown, FormField, PasswordField } from '../components/Fields';
import { Banner } from '../components/Notices';
import { Column, Page } from '../components/Panes';
import { Caption, Title } from '../components/Typography';
import { useRuntime } from '../context';
import { LANGUAGE_CHOICES } from '../rules/language';
import { refusalKeys } from '../rules/refusalKeys';
import { signInSchema } from '../rules/signInForm';
import { usePreferences } from '../store/preferences';
import { space } from '../theme';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { signIn, adapters } = useRuntime();
  const language = usePreferences(state => state.language);
  const choose = usePreferences(state => state.choose);

  const connect = (values, { setStatus }) => {
    setStatus(null);
    return signIn(values).catch(error => setStatus(refusalKeys(error)));
  };

  return (
    <Formik
      initialValues={{
        address: adapters.defaultServerAddress,
        username: '',
        password: ''
      }}
      validationSchema={signInSchema}
      onSubmit={connect}
    >
      {({ submitForm, isSubmitting, status }) => (
        <Page>
          <Column centered>
            <View style={styles.brand}>
              <Image aria-hidden source={icon} style={styles.icon} />
              <Title>{t('common.product')}</Title>
              <Caption centered>{t('account.signInHint')}</Caption>
            </View>
            <FormField
              name="address"
              label={t('account.address')}
              placeholder={t('account.addressExample')}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormField
              name="username"
              label={t('account.username')}
              autoComplete="username"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <PasswordField
              name="password"
              label={t('account.password')}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => !isSubmitting && submitForm()}
            />
            {status && <Banner tone="negative" text={t(status)} />}
            <ActionButton
              label={t('account.connect')}
              busy={isSubmitting}
              onPress={submitForm}
            />
            <Dropdown
              label={t('settings.language')}
              options={LANGUAGE_CHOICES}
              value={language}
              onChange={chosen => choose({ language: chosen })}
            />
          </Column>
        </Page>
      )}
    </Formik>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.near },
  icon: { width: 64, height: 64, borderRadius: 16 }
});
