import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';

import { roomForRing, Touchable } from './Controls';
import { Body, Caption, Glyph } from './Typography';
import { spokenName } from './spokenName';
import { size, space, useTheme } from '../theme';

const OptionText = ({ label, hint, color }) => (
  <View style={styles.text}>
    <Body color={color}>{label}</Body>
    {hint && <Caption>{hint}</Caption>}
  </View>
);

export const SwitchOption = ({ label, hint, value, onChange }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.option}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.switchWords}
      >
        <OptionText label={label} hint={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.onCallFill}
        {...Platform.select({
          web: { activeThumbColor: colors.onCallFill, style: { height: 24 } }
        })}
      />
    </View>
  );
};

export const LinkOption = ({ icon, label, hint, color, onPress }) => (
  <Touchable
    aria-label={spokenName(label, hint)}
    onPress={onPress}
    style={styles.option}
  >
    <OptionText label={label} hint={hint} color={color} />
    <Glyph
      name={icon ?? 'chevron-right'}
      size={20}
      color={color ?? 'inkMuted'}
    />
  </Touchable>
);

export const Fact = ({ label, value }) => (
  <View style={styles.fact}>
    <Body color="inkMuted">{label}</Body>
    <Body selectable style={styles.value}>
      {value}
    </Body>
  </View>
);

const styles = StyleSheet.create({
  option: {
    minHeight: size.control,
    ...roomForRing,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter
  },
  switchWords: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center'
  },
  text: { flex: 1, gap: 2 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gutter,
    paddingVertical: space.tight
  },
  value: { flexShrink: 1, maxWidth: '100%' }
});
