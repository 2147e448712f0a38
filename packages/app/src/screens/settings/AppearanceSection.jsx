import { useTranslation } from 'react-i18next';

import { RadioList } from '../../components/Choices';
import { LANGUAGE_CHOICES } from '../../rules/language';
import { usePreferences } from '../../store/preferences';

const THEMES = ['light', 'dark', 'system'];

export const AppearanceSection = () => {
  const { t } = useTranslation();
  const { language, theme, choose } = usePreferences();
  return (
    <>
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
    </>
  );
};
