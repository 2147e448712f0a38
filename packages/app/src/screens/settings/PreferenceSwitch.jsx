import { useTranslation } from 'react-i18next';

import { SwitchOption } from '../../components/Options';
import { usePreferences } from '../../store/preferences';

export const PreferenceSwitch = ({ name, hint }) => {
  const { t } = useTranslation();
  const choose = usePreferences(state => state.choose);
  return (
    <SwitchOption
      label={t(`settings.${name}`)}
      hint={hint}
      value={usePreferences(state => state[name])}
      onChange={value => choose({ [name]: value })}
    />
  );
};
