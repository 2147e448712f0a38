import { FlashList } from '@shopify/flash-list';
import { Keyboard, Pressable, View } from 'react-native';

import { Body, Caption } from './Typography';
import { size, space, themedStyles } from '../theme';

const keyOf = item => item.id;

/** Every long list: draws `<Row item {...rowProps} />` for the items in view. */
export const RowList = ({ items, Row, rowProps, empty, ...props }) =>
  items.length === 0 && empty ? (
    empty
  ) : (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      // keyboardDismissMode would fire on a browser's automatic scrolls too.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      // Otherwise a new first row arrives out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <Row item={item} {...rowProps} />}
      {...props}
    />
  );

/**
 * `children` stand under the title. `trailing` is part of the row's button,
 * and `actions` are buttons of their own beside it.
 */
export const ListRow = ({
  leading,
  title,
  titleProps,
  subtitle,
  trailing,
  actions,
  selected = false,
  onPress,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      <Pressable
        role="button"
        onPress={() => onPress?.()}
        style={({ pressed }) => [
          styles.main,
          actions && styles.beforeActions,
          pressed && styles.pressed
        ]}
        {...props}
      >
        {leading}
        <View style={styles.lines}>
          <Body numberOfLines={1} {...titleProps}>
            {title}
          </Body>
          {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
          {children}
        </View>
        {trailing}
      </Pressable>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
};

export const SectionHeading = ({ style, children }) => (
  <Caption role="heading" weight="medium" style={[useStyles().heading, style]}>
    {children}
  </Caption>
);

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', backgroundColor: colors.page },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.panel },
  main: {
    flex: 1,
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
