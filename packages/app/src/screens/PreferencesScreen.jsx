import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountSection } from './settings/AccountSection';
import { AppearanceSection } from './settings/AppearanceSection';
import { CallsSection } from './settings/CallsSection';
import { NotificationsSection } from './settings/NotificationsSection';
import { SecuritySection } from './settings/SecuritySection';
import { TitleHeader } from '../components/Headers';
import { Column, Page } from '../components/Panes';
import { Rail } from '../components/Rail';
import { Body } from '../components/Typography';
import { space, useIsWide } from '../theme';

const SECTIONS = [
  { name: 'calls', icon: 'phone', Section: CallsSection },
  { name: 'notifications', icon: 'bell', Section: NotificationsSection },
  { name: 'security', icon: 'lock', Section: SecuritySection },
  { name: 'appearance', icon: 'globe', Section: AppearanceSection },
  { name: 'account', icon: 'user', Section: AccountSection }
];

export const PreferencesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [current, select] = useState(SECTIONS[0].name);
  const sections = SECTIONS.map(section => ({
    ...section,
    label: t(`settings.sections.${section.name}`)
  }));
  const shown = sections.filter(({ name }) => !isWide || name === current);
  return (
    <Page>
      <TitleHeader title={t('settings.title')} onBack={navigation.goBack} />
      <View style={styles.panes}>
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
    </Page>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  column: { maxWidth: 560, gap: 30 },
  section: { gap: space.near }
});
