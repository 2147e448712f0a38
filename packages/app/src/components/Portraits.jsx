import { StyleSheet, View } from 'react-native';

import { Body, Glyph } from './Typography';
import { hueOf, initialsOf } from '../rules/initials';
import { useTheme } from '../theme';

/** Initials on a pale hue. `dotColor` names the colour of a status dot. */
export const Portrait = ({ name, icon, size = 40, dotColor, style }) => {
  const { colors, isDark } = useTheme();
  const initials = icon ? '' : initialsOf(name ?? '');
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: initials
      ? `hsl(${hueOf(name)}, 30%, ${isDark ? 28 : 80}%)`
      : colors.divider
  };
  return (
    <View aria-hidden style={[styles.portrait, circle, style]}>
      {initials ? (
        <Body allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
          {initials}
        </Body>
      ) : (
        <Glyph name={icon ?? 'user'} size={size / 2} color="inkMuted" />
      )}
      {dotColor && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors[dotColor], borderColor: colors.page }
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: 8,
    borderWidth: 2
  }
});
