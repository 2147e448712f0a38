import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportContactsButton } from './ImportContactsButton';
import { EmptyState } from '../../components/Notices';
import { Column } from '../../components/Panes';
import { space } from '../../theme';

export const NoContacts = ({ onAdd, onImported }) => {
  const { t } = useTranslation();
  return (
    <Column centered style={styles.column}>
      <EmptyState
        icon="users"
        title={t('contacts.empty')}
        hint={t('contacts.emptyHint')}
        action={{ label: t('contacts.add'), onPress: onAdd }}
      />
      <ImportContactsButton
        kind="plain"
        onImported={onImported}
        style={styles.second}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  column: { paddingHorizontal: 0, gap: space.near },
  second: { marginHorizontal: space.gutter, marginTop: -space.wide }
});
