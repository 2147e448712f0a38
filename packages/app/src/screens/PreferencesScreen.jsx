import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountSection } from './settings/AccountSection';
import { AppearanceSection } from './settings/AppearanceSection';
import { CallsSection } from './settings/CallsSection';
import { NotificationsSection } from './settings/NotificationsSection';
import { SecuritySection } from './settings/SecuritySection';
import { TitledPage } from '../components/Headers';
import { Column } from '../components/Panes';
import { Rail } from '../components/Rail';
import { Body } from '../components/Typography';
import { useAlertPermission } from '../store/alertPermission';
import { useBattery } from '../store/battery';
import { size, space, themedStyles, useIsWide } from '../theme';

const SECTIONS = [
  { name: 'calls', icon: 'phone', Section: CallsSection },
  { name: 'notifications', icon: 'bell', Section: NotificationsSection },
  { name: 'security', icon: 'lock', Section: SecuritySection },
  { name: 'appearance', icon: 'globe', Section: AppearanceSection },
  { name: 'account', icon: 'user', Section: AccountSection }
];

export const PreferencesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [current, select] = useState(SECTIONS[0].name);
  const isAllowed = useAlertPermission(state => state.answer === 'granted');
  const mayMissCalls = useBattery(state => state.isRestricted) || !isAllowed;
  const sections = SECTIONS.map(section => ({
    ...section,
    label: t(`settings.sections.${section.name}`),
    warning:
      section.name === 'notifications' &&
      mayMissCalls &&
      t('settings.needsAttention')
  }));
  const shown = sections.filter(({ name }) => !isWide || name === current);
  return (
    <TitledPage title={t('settings.title')} onBack={navigation.goBack}>
      <View style={[styles.panes, isWide && styles.ruled]}>
        {isWide && (
          <Rail items={sections} current={current} onSelect={select} />
        )}
        <View style={styles.content}>
          <Column style={styles.column}>
            {shown.map(({ name, label, Section }) => (
              <View key={name} style={styles.section}>
                <Body role="heading" weight="bold">
                  {label}
                </Body>
                <Section navigation={navigation} />
              </View>
            ))}
          </Column>
        </View>
      </View>
    </TitledPage>
  );
};

const useStyles = themedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  content: { flex: 1 },
  column: { maxWidth: size.list, gap: 30 },
  section: { gap: space.near }
}));
