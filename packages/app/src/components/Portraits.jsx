import { StyleSheet, View } from 'react-native';

import { Ornament } from './Ornament';
import { Glyph, Title } from './Typography';
import { hueOf, initialsOf } from '../rules/initials';
import { space, useTheme } from '../theme';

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
        <Ornament text={initials} style={{ fontSize: size * 0.38 }} />
      ) : (
        <Glyph name={icon ?? 'user'} size={size / 2} color="inkMuted" />
      )}
      {dotColor && (
        <View
          style={[
            styles.dot,
            size > 64 && styles.largeDot,
            { backgroundColor: colors[dotColor], borderColor: colors.page }
          ]}
        />
      )}
    </View>
  );
};

/** The head of a call or of someone's details. `children` follow the name. */
export const PersonHead = ({ portrait, title, children }) => (
  <View style={styles.head}>
    {portrait && <View style={styles.above}>{portrait}</View>}
    <Title centered weight="medium" style={styles.name}>
      {title}
    </Title>
    {children}
  </View>
);

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.tight },
  above: { marginBottom: space.near },
  name: { maxWidth: '100%' },
  portrait: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: 8,
    borderWidth: 2
  },
  largeDot: { right: 3, bottom: 3, width: 22, height: 22, borderRadius: 11 }
});
