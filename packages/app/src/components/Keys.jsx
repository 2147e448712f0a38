import chunk from 'lodash/chunk';
import { View } from 'react-native';

import { Touchable } from './Controls';
import { Ornament } from './Ornament';
import { Body, Caption, Glyph } from './Typography';
import { BAR_TEXT_SCALE, space, themedStyles, useTheme } from '../theme';

const DIAL_KEYS = [...'123456789*0#'];
const LETTERS = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
  0: '+'
};

export const DigitKey = ({ digit, letters, onPress, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={digit}
      onPress={() => onPress?.(digit)}
      style={styles.key}
      pressedStyle={styles.keyPressed}
      hoveredStyle={styles.keyHovered}
      {...props}
    >
      <Body maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.digit}>
        {digit}
      </Body>
      {letters !== undefined && (
        <Ornament text={letters} color="inkMuted" style={styles.letters} />
      )}
    </Touchable>
  );
};

/** Lays its children out three to a row. */
export const KeyGrid = ({ style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.grid, style]}>
      {chunk(children, 3).map((keys, row) => (
        <View key={row} style={styles.keyRow}>
          {keys}
        </View>
      ))}
    </View>
  );
};

/** The twelve keys. With `onPlus`, a long press on 0 gives +. */
export const PhoneKeys = ({ onKey, onPlus, style }) => (
  <KeyGrid style={style}>
    {DIAL_KEYS.map(digit => (
      <DigitKey
        key={digit}
        digit={digit}
        letters={digit === '0' && !onPlus ? ' ' : (LETTERS[digit] ?? ' ')}
        onPress={onKey}
        onLongPress={digit === '0' ? onPlus : undefined}
      />
    ))}
  </KeyGrid>
);

/** The round green key that starts a call, or the red one that ends it. */
export const HandsetKey = ({
  label,
  ends = false,
  captioned = false,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.captioned, captioned ? styles.third : styles.roundRing]}
      {...props}
    >
      <View style={[styles.handset, ends && styles.handsetEnds]}>
        <Glyph
          name="phone"
          size={26}
          color="onCallFill"
          style={ends && styles.hungUp}
        />
      </View>
      {captioned && (
        <Caption centered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {label}
        </Caption>
      )}
    </Touchable>
  );
};

/**
 * A captioned control of the call screen. Give a toggle its `isOn`, or `isLit`
 * if its label already tells the state. `children` replace the icon.
 */
export const ControlKey = ({
  icon,
  label,
  isOn,
  isLit = isOn,
  tone = 'accent',
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const tint = { backgroundColor: useTheme().colors[`${tone}Tint`] };
  return (
    <Touchable
      aria-label={label}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={[styles.captioned, styles.third, styles.control, style]}
      {...props}
    >
      <View style={[styles.controlFace, isLit && tint]}>
        {children ?? (
          <Glyph name={icon} size={24} color={isLit ? tone : 'ink'} />
        )}
      </View>
      <Caption
        centered
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        color={isLit ? tone : 'inkMuted'}
      >
        {label}
      </Caption>
    </Touchable>
  );
};

const circle = diameter => ({
  width: diameter,
  height: diameter,
  borderRadius: diameter / 2,
  alignItems: 'center',
  justifyContent: 'center'
});

const useStyles = themedStyles(colors => ({
  grid: { flexGrow: 1, maxHeight: 320 },
  keyRow: { flexGrow: 1, flexDirection: 'row' },
  key: {
    flex: 1,
    minHeight: 52,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none'
  },
  keyHovered: { backgroundColor: colors.panel },
  keyPressed: { backgroundColor: colors.divider },
  digit: { fontSize: 28 },
  letters: { fontSize: 11, letterSpacing: 1 },
  captioned: { alignItems: 'center', gap: space.tight },
  handset: { ...circle(64), backgroundColor: colors.answer },
  handsetEnds: { backgroundColor: colors.hangUp },
  hungUp: { transform: [{ rotate: '135deg' }] },
  roundRing: { borderRadius: 32, outlineOffset: 2 },
  third: { width: '33.3%' },
  control: { gap: 2, paddingHorizontal: 2 },
  controlFace: circle(56)
}));
