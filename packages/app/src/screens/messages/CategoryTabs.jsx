import { SENT_ID } from '@jarang/shared/messages.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useNamedCategories } from './names';
import { Chip } from '../../components/Choices';
import { spokenName } from '../../components/spokenName';
import { unreadCountsOf } from '../../rules/mailbox';
import { useMailbox } from '../../store/mailbox';
import { useOutbox } from '../../store/outbox';
import { space } from '../../theme';

export const CategoryTabs = ({ value, onChange }) => {
  const { t } = useTranslation();
  const categories = useNamedCategories();
  const unreadCounts = useMailbox(useShallow(unreadCountsOf));
  const hasFailed = useOutbox(({ messages }) =>
    messages.some(message => message.state === 'failed')
  );

  const tabFor = ({ id, name }) => {
    const count = unreadCounts[id] ?? 0;
    const warns = hasFailed && id === SENT_ID;
    const facts = [
      name,
      count > 0 && t('common.unread', { count }),
      warns && t('messages.marks.failed')
    ];
    return (
      <Chip
        key={id}
        role="tab"
        label={count > 0 ? `${name} · ${count}` : name}
        aria-label={spokenName(...facts)}
        icon={warns && 'alert-circle'}
        selected={id === value}
        aria-selected={id === value}
        onPress={() => onChange(id)}
      />
    );
  };

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <View role="tablist" style={styles.tabs}>
        {categories.map(tabFor)}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.near, paddingLeft: space.gutter }
});
