import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { size, useTheme } from '../theme';

// The list follows the finger at half its speed.
const RESISTANCE = 2;

/** react-native-web's own RefreshControl draws nothing and never fires. */
export const PullToRefresh = ({ refreshing, onRefresh, style, children }) => {
  const { colors } = useTheme();
  const startY = useRef(null);
  const [pulled, setPulled] = useState(0);
  const height = refreshing ? size.touch : pulled;

  const start = ({ currentTarget, touches }) => {
    const isAtTop = currentTarget.lastElementChild.scrollTop <= 0;
    startY.current = isAtTop ? touches[0].clientY : null;
  };
  const distanceOf = ({ changedTouches: [{ clientY }] }) =>
    Math.min(size.touch, (clientY - (startY.current ?? clientY)) / RESISTANCE);

  return (
    <View
      style={style}
      onTouchStart={start}
      onTouchMove={event => setPulled(Math.max(0, distanceOf(event)))}
      onTouchCancel={() => setPulled(0)}
      onTouchEnd={event => {
        if (distanceOf(event) === size.touch) onRefresh();
        setPulled(0);
      }}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-hidden
          color={colors.accent}
          style={[styles.gap, { height, opacity: height / size.touch }]}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ gap: { overflow: 'hidden' } });
