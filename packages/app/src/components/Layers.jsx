import { createContext, useContext, useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useRememberedFocus } from './focus';

const ConcealedContext = createContext(false);

/** True under a call, the lock, or a tab that is not the current one. */
export const useIsConcealed = () => useContext(ConcealedContext);

/**
 * Keeps its children's state while eyes, keys and screen readers lose them.
 * `staysDrawn` leaves them visible to a phone's own transitions.
 */
export const Concealable = ({ isConcealed, staysDrawn = false, children }) => (
  <ConcealedContext value={useIsConcealed() || isConcealed}>
    <View
      aria-hidden={isConcealed}
      onFocus={useRememberedFocus(isConcealed)}
      style={[
        styles.fill,
        isConcealed && styles.outOfReach,
        isConcealed && !staysDrawn && styles.undrawn
      ]}
    >
      {children}
    </View>
  </ConcealedContext>
);

/** Shows `cover`, when there is one, in place of its children. */
export const Layered = ({ cover, children }) => {
  const isCovered = Boolean(cover);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
  return (
    <View style={styles.fill}>
      <Concealable isConcealed={isCovered}>{children}</Concealable>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outOfReach: Platform.select({
    web: { visibility: 'hidden' },
    default: { pointerEvents: 'none' }
  }),
  undrawn: { opacity: 0 }
});
