import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws, such as the keyboard, match the app. */
export const dressWindow = ({ choice, theme }) => {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(theme.colors.page);
};
