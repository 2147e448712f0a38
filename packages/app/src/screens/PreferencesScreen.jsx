import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../components/Choices';
import { ActionButton } from '../components/Controls';
import { ConfirmDialog } from '../components/Dialogs';
import { TitleHeader } from '../components/Headers';
import { Column, Page } from '../components/Panes';
import { useRuntime } from '../context';
import { LANGUAGE_CHOICES } from '../rules/language';
import { usePreferences } from '../store/preferences';

const THEMES = ['light', 'dark', 'system'];

export const PreferencesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { signOut } = useRuntime();
  const { language, theme, choose } = usePreferences();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Page>
      <TitleHeader title={t('settings.title')} onBack={navigation.goBack} />
      <Column>
        <RadioList
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          value={language}
          onChange={chosen => choose({ language: chosen })}
        />
        <RadioList
          label={t('settings.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`)
          }))}
          value={theme}
          onChange={chosen => choose({ theme: chosen })}
        />
        <ActionButton
          kind="outlined"
          icon="log-out"
          label={t('account.signOut')}
          onPress={() => setLeaving(true)}
        />
      </Column>
      {isLeaving && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </Page>
  );
};
