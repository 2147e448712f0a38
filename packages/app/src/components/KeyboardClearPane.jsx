import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Keeps a part of a screen above the keyboard. KeyboardAvoidingView knows only
 * its place within its parent, so it is told how far down the window that is.
 */
export const KeyboardClearPane = ({ children }) => {
  const pane = useRef(null);
  const [top, setTop] = useState(0);
  const measure = () =>
    pane.current?.measure((x, y, width, height, pageX, pageY) => setTop(pageY));
  return (
    <View ref={pane} onLayout={measure} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
