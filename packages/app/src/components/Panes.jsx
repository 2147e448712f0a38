import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { size, space, themedStyles, useIsWide } from '../theme';

/** A whole screen, clear of the system's bars and the keyboard. */
export const Page = ({ edges, avoidsKeyboard = true, style, children }) => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      // The bar of a call in progress pushes every page down.
      keyboardVerticalOffset={useSafeAreaFrame().y}
      style={styles.page}
    >
      <SafeAreaView edges={edges} style={[styles.fill, style]}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

/** A column of readable width, which scrolls when it does not fit. */
export const Column = ({ centered = false, style, children }) => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scroll, centered && styles.centered]}
    >
      <View style={[styles.column, style]}>{children}</View>
    </ScrollView>
  );
};

/** The list alone on a phone, and beside its details on a tablet. */
export const SplitPanes = ({ list, detail }) => {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.split, isWide && styles.ruled]}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  scroll: { flexGrow: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: size.form,
    padding: space.gutter,
    gap: space.gutter
  },
  split: { flex: 1, flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  listPane: {
    paddingTop: space.tight,
    width: 380,
    borderRightWidth: 1,
    borderColor: colors.divider
  }
}));
