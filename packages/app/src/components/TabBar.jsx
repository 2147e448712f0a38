import { useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from './Controls';
import { CountBadge } from './Notices';
import { Caption, Glyph } from './Typography';
import { size, themedStyles } from '../theme';

const TabItem = ({ tab, isCurrent, onPress }) => {
  const styles = useStyles();
  const { icon, label, count = 0, countLabel } = tab;
  const hasRoomToGrow = useWindowDimensions().width >= 360;
  const badgeId = useId();
  // The name stays the same for voice control. Browsers read the first of
  // these, and phones the second.
  const spokenCount = count > 0 && {
    'aria-describedby': badgeId,
    accessibilityValue: { text: countLabel }
  };
  const color = isCurrent ? 'accent' : 'inkMuted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      {...spokenCount}
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Glyph name={icon} color={color} />
        {count > 0 && (
          <View
            id={badgeId}
            role="img"
            aria-label={countLabel}
            style={styles.countArea}
          >
            <CountBadge count={count} />
          </View>
        )}
      </View>
      <Caption
        color={color}
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={hasRoomToGrow ? 1.2 : 1}
        style={styles.label}
      >
        {label}
      </Caption>
    </Touchable>
  );
};

/** `tabs` are `{ name, icon, label, count?, countLabel? }`. */
export const TabBar = ({ tabs, current, onSelect }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => (
          <TabItem
            key={tab.name}
            tab={tab}
            isCurrent={tab.name === current}
            onPress={() => onSelect?.(tab.name)}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.divider },
  tabs: { width: '100%', maxWidth: 640, flexDirection: 'row' },
  // Widths follow the words, so that five Uzbek labels fit a small phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3
  },
  label: { fontSize: 11 },
  countArea: {
    position: 'absolute',
    top: -5,
    left: 14,
    width: 36,
    alignItems: 'flex-start'
  }
}));
