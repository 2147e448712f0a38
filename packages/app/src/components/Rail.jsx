import { ScrollView, View } from 'react-native';

import { Touchable } from './Controls';
import { Body, Glyph } from './Typography';
import { size, space, themedStyles } from '../theme';

const RailItem = ({ icon, label, isCurrent, onPress }) => {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'ink';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Glyph name={icon} color={color} />
      <Body color={color} style={styles.label}>
        {label}
      </Body>
    </Touchable>
  );
};

/** A grey column of `{ name, icon, label }` items; the current one is white. */
export const Rail = ({ items, current, onSelect }) => (
  <ScrollView style={useStyles().rail}>
    <View role="tablist">
      {items.map(({ name, icon, label }) => (
        <RailItem
          key={name}
          icon={icon}
          label={label}
          isCurrent={name === current}
          onPress={() => onSelect?.(name)}
        />
      ))}
    </View>
  </ScrollView>
);

const useStyles = themedStyles(colors => ({
  rail: { width: 260, flexGrow: 0, backgroundColor: colors.panel },
  item: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 15,
    paddingHorizontal: space.gutter
  },
  current: { backgroundColor: colors.page },
  label: { flex: 1 }
}));
