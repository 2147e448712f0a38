import { StyleSheet } from 'react-native';

const USUAL_SIZE = 16;
const { fontSize: chosenSize } = getComputedStyle(document.documentElement);
const SCALE = Math.max(1, parseFloat(chosenSize) / USUAL_SIZE);

export const useTextScale = () => SCALE;

/**
 * Makes a text's `style` follow the browser's font size as far as its props
 * allow. react-native-web ignores both.
 */
export const scaledText = (
  style,
  { allowFontScaling = true, maxFontSizeMultiplier = SCALE }
) => {
  if (SCALE === 1 || !allowFontScaling) return style;
  const times = Math.min(SCALE, maxFontSizeMultiplier);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize * times, lineHeight: lineHeight && lineHeight * times }
  ];
};
