import lowerFirst from 'lodash/lowerFirst';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { useManualRefresh } from './useManualRefresh';
import { Chip } from '../../components/Choices';
import { IconButton } from '../../components/Controls';
import { Caption } from '../../components/Typography';
import { useDayNames } from '../../components/useDayNames';
import { isFiltered } from '../../rules/directoryFilters';
import { formatClock } from '../../rules/times';
import { useDirectory } from '../../store/directory';
import { BAR_TEXT_SCALE, size, space, useTheme } from '../../theme';

const RefreshButton = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { refreshing, onRefresh } = useManualRefresh();
  return (
    <View style={styles.refresh}>
      <IconButton
        icon="refresh-cw"
        color="inkMuted"
        label={t('directory.refresh')}
        aria-busy={refreshing}
        onPress={onRefresh}
        style={refreshing && styles.unseen}
      />
      {refreshing && (
        <ActivityIndicator
          aria-hidden
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const LastUpdated = () => {
  const { t } = useTranslation();
  const { dayOf } = useDayNames();
  const updatedAt = useDirectory(state => state.updatedAt);
  return (
    <Caption style={styles.updated} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
      {updatedAt
        ? t('directory.lastUpdated', {
            day: lowerFirst(dayOf(updatedAt)),
            time: formatClock(updatedAt)
          })
        : t('directory.partial')}
    </Caption>
  );
};

/** A chip for each filter, and how fresh the copy is. */
export const DirectoryTools = memo(({ filters, onFilter }) => {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState(null);
  return (
    <>
      <View style={styles.tools}>
        {Object.entries(filters).map(([field, value]) => {
          const name = t(`directory.${field}`);
          return (
            <Chip
              key={field}
              icon="chevron-down"
              label={value ?? name}
              aria-label={value ? `${name}: ${value}` : name}
              selected={Boolean(value)}
              onPress={() => setOpenField(field)}
              style={[
                styles.chip,
                !value && isFiltered(filters) && styles.whole
              ]}
            />
          );
        })}
        <RefreshButton />
      </View>
      <LastUpdated />
      {openField && (
        <FilterSheet
          field={openField}
          filters={filters}
          onFilter={onFilter}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    gap: space.tight,
    paddingTop: space.tight,
    paddingLeft: space.gutter,
    paddingRight: space.near
  },
  chip: { flexShrink: 1, minWidth: 2 * size.touch, maxWidth: '50%' },
  whole: { flexShrink: 0 },
  refresh: { marginLeft: 'auto' },
  unseen: { opacity: 0 },
  updated: { paddingHorizontal: space.gutter, paddingBottom: space.tight }
});
