import { Children } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Body, Glyph } from './Typography';
import { spaceKeyProps } from './focus';
import { size, space, useTheme } from '../theme';

/** Keeps the focus ring off the words of a row that has no padding. */
export const roomForRing = {
  marginHorizontal: -space.near,
  paddingHorizontal: space.near,
  paddingVertical: space.tight
};

/** A button that shows being pressed and being disabled. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  onPress,
  pressedStyle = styles.pressed,
  hoveredStyle,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress?.()}
    style={({ pressed, hovered }) => [
      styles.focusRing,
      hovered && hoveredStyle,
      pressed && pressedStyle,
      disabled && styles.disabled,
      style
    ]}
    {...spaceKeyProps(role, onPress)}
    {...props}
  />
);

const BUTTON_KINDS = {
  filled: { fill: 'accent', border: 'accent', ink: 'onFill' },
  outlined: { border: 'outline', ink: 'ink' },
  danger: { fill: 'negative', border: 'negative', ink: 'onFill' },
  plain: { ink: 'accent' }
};

export const ActionButton = ({
  label,
  icon,
  kind = 'filled',
  busy = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { fill, border, ink } = BUTTON_KINDS[kind];
  const paint = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? 'transparent'
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, kind === 'plain' && styles.plain, paint, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Glyph name={icon} size={18} color={ink} />}
      <Body
        centered
        weight="medium"
        color={ink}
        style={styles.buttonLabel}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Body>
    </Touchable>
  );
};

export const IconButton = ({ icon, label, color, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.icon, style]} {...props}>
    <Glyph name={icon} color={color} />
  </Touchable>
);

/** Floats over a list's corner. Put it before the list, so that Tab meets it first. */
export const AddButton = ({ icon = 'plus', ...props }) => (
  <IconButton
    icon={icon}
    color="onFill"
    style={[styles.add, { backgroundColor: useTheme().colors.accent }]}
    {...props}
  />
);

/** Buttons side by side, or one under another where their words do not fit. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.share}>{child}</View>
    )}
  </View>
);

const styles = StyleSheet.create({
  // Inside the edge, where no neighbour or scroller can cover it.
  focusRing: { outlineOffset: -2 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  button: {
    outlineOffset: 2,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    borderRadius: size.radius,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.near
  },
  plain: { minHeight: size.touch, paddingHorizontal: space.near },
  buttonLabel: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.near },
  share: { flexGrow: 1, maxWidth: '100%' },
  add: {
    position: 'absolute',
    zIndex: 1,
    right: space.gutter,
    bottom: space.gutter,
    width: size.row,
    height: size.row,
    borderRadius: size.row / 2
  },
  icon: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
