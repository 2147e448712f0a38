import Slider from '@react-native-community/slider';
import { useState } from 'react';

import { size, useTheme } from '../theme';

export const SeekBar = ({ label, value, length, disabled, onSeek }) => {
  const { colors } = useTheme();
  // The playing position must not pull the thumb from under the finger.
  const [heldValue, setHeldValue] = useState(null);
  return (
    <Slider
      aria-label={label}
      tapToSeek
      disabled={disabled}
      value={heldValue ?? value}
      maximumValue={length}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      onSlidingStart={() => setHeldValue(value)}
      onValueChange={onSeek}
      onSlidingComplete={() => setHeldValue(null)}
      style={{ flex: 1, height: size.touch }}
    />
  );
};
