import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Body, Glyph } from './Typography';
import { size, space, useTheme } from '../theme';

/** A button that shows being pressed and being disabled. */
export const Touchable = ({ disabled = false, onPress, style, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={() => onPress?.()}
    style={({ pressed }) => [
      pressed && styles.pressed,
      disabled && styles.disabled,
      style
    ]}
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
      <Body centered weight="medium" color={ink} style={styles.buttonLabel}>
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

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  button: {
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
  icon: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
