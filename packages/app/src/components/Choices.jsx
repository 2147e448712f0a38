import { View } from 'react-native';

import { roomForRing, Touchable } from './Controls';
import { Body, Caption, Glyph } from './Typography';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../theme';

/** A filter. It looks smaller than the area that takes the tap. */
export const Chip = ({ label, icon, selected = false, style, ...props }) => {
  const styles = useStyles();
  const color = selected ? 'accent' : 'ink';
  return (
    <Touchable aria-label={label} style={[styles.chipArea, style]} {...props}>
      <View style={[styles.chip, selected && styles.chipSelected]}>
        <Body
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          color={color}
          weight="medium"
          style={styles.chipLabel}
        >
          {label}
        </Body>
        {icon && <Glyph name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

/** One of a few `{ value, label }` options, as a row of chips. */
export const ChipTabs = ({ options, value, onChange, style }) => (
  <View role="tablist" style={[useStyles().chips, style]}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="tab"
        label={option.label}
        selected={option.value === value}
        aria-selected={option.value === value}
        onPress={() => onChange?.(option.value)}
      />
    ))}
  </View>
);

/** One of a few `{ value, label }` options, as a list with a tick. */
export const RadioList = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <Caption weight="medium" style={styles.listLabel}>
        {label}
      </Caption>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange?.(option.value)}
          style={styles.option}
        >
          <Body style={styles.optionLabel}>{option.label}</Body>
          {option.value === value && <Glyph name="check" color="accent" />}
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.near
  },
  chipArea: {
    borderRadius: size.touch / 2,
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center'
  },
  chip: {
    // Under the focus ring, not over it.
    zIndex: -1,
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: 17,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    backgroundColor: colors.panel
  },
  chipSelected: { backgroundColor: colors.accentTint },
  chipLabel: { fontSize: 14, flexShrink: 1 },
  listLabel: { marginBottom: space.tight },
  option: {
    minHeight: size.control,
    ...roomForRing,
    flexDirection: 'row',
    alignItems: 'center'
  },
  optionLabel: { flex: 1 }
}));
