import { size, useTheme } from '../theme';

// The slider library's browser half takes no keys and reports no value.
export const SeekBar = ({ label, value, length, disabled, onSeek }) => {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      disabled={disabled}
      value={value}
      max={length}
      step="any"
      onChange={event => onSeek(event.target.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: size.touch,
        margin: 0,
        accentColor: colors.accent,
        colorScheme: isDark ? 'dark' : 'light'
      }}
    />
  );
};
