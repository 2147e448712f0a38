import { ScrollView, View } from 'react-native';

import { Touchable } from './Controls';
import { Body, Glyph } from './Typography';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../theme';
import { spokenName } from './spokenName';
import { useTextScale } from './textScale';

const RailItem = ({ icon, label, warning, isCurrent, onPress }) => {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'ink';
  return (
    <Touchable
      role="tab"
      aria-label={spokenName(label, warning)}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Glyph name={icon} color={color} />
      <Body
        color={color}
        style={styles.label}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {label}
      </Body>
      {warning && <Glyph name="alert-circle" size={18} color="caution" />}
    </Touchable>
  );
};

/** A grey column of `{ name, icon, label, warning? }`; the current one is white. */
export const Rail = ({ items, current, onSelect }) => (
  <ScrollView
    style={[
      useStyles().rail,
      { width: 260 * Math.min(useTextScale(), BAR_TEXT_SCALE) }
    ]}
  >
    <View role="tablist">
      {items.map(({ name, icon, label, warning }) => (
        <RailItem
          key={name}
          icon={icon}
          label={label}
          warning={warning}
          isCurrent={name === current}
          onPress={() => onSelect?.(name)}
        />
      ))}
    </View>
  </ScrollView>
);

const useStyles = themedStyles(colors => ({
  rail: { flexGrow: 0, backgroundColor: colors.panel },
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
