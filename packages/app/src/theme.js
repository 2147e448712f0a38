import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

export const themes = {
  light: {
    isDark: false,
    colors: {
      page: '#FFFFFF',
      panel: '#F7F7F7',
      divider: '#E2E6F0',
      outline: '#858B99',
      ink: '#313131',
      inkMuted: '#666666',
      accent: '#2D69AF',
      accentTint: '#E8F0F9',
      positive: '#27780A',
      positiveTint: '#EAF6E4',
      negative: '#C41818',
      negativeTint: '#FBEAEA',
      caution: '#7A5C00',
      cautionTint: '#FFF4CF',
      busy: '#C98200',
      onFill: '#FFFFFF',
      answer: '#3AA30F',
      hangUp: '#C41818',
      onCallFill: '#FFFFFF',
      scrim: '#00000066'
    }
  },
  dark: {
    isDark: true,
    colors: {
      page: '#16181C',
      panel: '#22252B',
      divider: '#333842',
      outline: '#767D8B',
      ink: '#ECEDEF',
      inkMuted: '#A5A9B1',
      accent: '#7FB0EA',
      accentTint: '#1D2F46',
      positive: '#6BD13C',
      positiveTint: '#1E3316',
      negative: '#FF8A80',
      negativeTint: '#421D1D',
      caution: '#FEC514',
      cautionTint: '#3A3010',
      busy: '#FEC514',
      onFill: '#16181C',
      answer: '#3AA30F',
      hangUp: '#DC3535',
      onCallFill: '#FFFFFF',
      scrim: '#000000AA'
    }
  }
};

export const space = { tight: 5, near: 10, gutter: 20, wide: 40 };
export const size = {
  touch: 44,
  control: 48,
  row: 56,
  radius: 5,
  form: 420,
  list: 560
};

// Bars and keys have no room to grow into, so their words grow only this much.
export const BAR_TEXT_SCALE = 1.3;
// Titles and banners stop before they push the content off the screen.
export const TITLE_TEXT_SCALE = 1.6;

// One family a weight: Android picks no weight within a loaded family.
export const fonts = {
  regular: 'RobotoFlex-Regular',
  medium: 'RobotoFlex-Medium',
  bold: 'RobotoFlex-Bold'
};

export const ThemeContext = createContext(themes.light);
export const useTheme = () => useContext(ThemeContext);

export const useIsWide = () => useWindowDimensions().width >= 768;

/** Makes a hook that gives `describe(colors)` as styles, built once a theme. */
export const themedStyles = describe => {
  const sheets = new Map();
  return () => {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(describe(theme.colors)));
    }
    return sheets.get(theme);
  };
};
