import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { dressWindow } from './services/window';
import { usePreferences } from './store/preferences';
import { fonts, ThemeContext, themes } from './theme';
import bold from '../assets/fonts/RobotoFlex-Bold.ttf';
import medium from '../assets/fonts/RobotoFlex-Medium.ttf';
import regular from '../assets/fonts/RobotoFlex-Regular.ttf';

const FONT_FILES = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.bold]: bold,
  ...Feather.font
};

/** Supplies the chosen theme, once the fonts are there to draw with. */
export const Appearance = ({ children }) => {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const choice = usePreferences(state => state.theme);
  const language = usePreferences(state => state.language);
  const systemScheme = useColorScheme();
  const theme = themes[choice] ?? themes[systemScheme] ?? themes.light;

  useEffect(() => {
    dressWindow({ choice, theme, language });
  }, [choice, theme, language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.page }}>
        {hasFonts || fontError ? children : null}
      </View>
    </ThemeContext>
  );
};
