import { View } from 'react-native';

import { Touchable } from './Controls';
import { Body, Caption } from './Typography';
import { spokenName } from './spokenName';
import { size, space, themedStyles } from '../theme';
import { useDayNames } from './useDayNames';
import { useHasLargeText } from './useHasLargeText';

/**
 * `children` stand under the title. `trailing` is part of the row's button,
 * and `actions` are buttons of their own beside it. Large text gets a second
 * line, unless the row is `compact`.
 */
export const ListRow = ({
  leading,
  title,
  titleProps,
  subtitle,
  trailing,
  actions,
  selected = false,
  compact = false,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const lines = useHasLargeText() && !compact ? 2 : 1;
  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      <Touchable
        aria-label={spokenName(title, subtitle)}
        pressedStyle={styles.pressed}
        hoveredStyle={!selected && styles.pressed}
        style={[styles.main, actions && styles.beforeActions]}
        {...props}
      >
        {leading}
        <View style={styles.lines}>
          <Body numberOfLines={lines} {...titleProps}>
            {title}
          </Body>
          {subtitle ? (
            <Caption numberOfLines={lines}>{subtitle}</Caption>
          ) : null}
          {children}
        </View>
        {trailing}
      </Touchable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
};

export const SectionHeading = ({ style, children }) => (
  <Caption role="heading" weight="medium" style={[useStyles().heading, style]}>
    {children}
  </Caption>
);

export const DayHeading = ({ day }) => (
  <SectionHeading>{useDayNames().dayOf(day)}</SectionHeading>
);

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', backgroundColor: colors.page },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.panel },
  main: {
    flex: 1,
    // A row that cannot be pressed is still there to be read.
    opacity: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: space.gutter
  },
  beforeActions: { paddingRight: 0 },
  lines: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.near
  },
  heading: {
    paddingHorizontal: space.gutter,
    paddingTop: 15,
    paddingBottom: space.tight
  }
}));
