import { useWindowDimensions } from 'react-native';

export const useTextScale = () => useWindowDimensions().fontScale;

// A phone enlarges text by itself.
export const scaledText = style => style;
