import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { Tabs } from './Tabs';
import { screenLayout } from './screenLayout';
import * as screens from '../screens';
import { useDestination } from '../store/destination';
import { useTheme } from '../theme';

const { Navigator, Screen } = createNativeStackNavigator();

const SCREENS = {
  Tabs,
  CallDetails: screens.CallDetailsScreen,
  Categories: screens.CategoriesScreen,
  Contact: screens.ContactScreen,
  ContactEditor: screens.ContactEditorScreen,
  Employee: screens.EmployeeScreen,
  NewMessage: screens.NewMessageScreen,
  PinChange: screens.PinChangeScreen,
  Preferences: screens.PreferencesScreen,
  Recordings: screens.RecordingsScreen,
  TemplateEditor: screens.TemplateEditorScreen,
  Templates: screens.TemplatesScreen,
  Thread: screens.ThreadScreen
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // Otherwise a browser gives a covered list no height, and it loses its place.
  presentation: Platform.select({ web: 'transparentModal' })
};

const navigationTheme = ({ isDark, colors }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.ink,
    border: colors.divider,
    notification: colors.negative
  }
});

export const Stack = () => {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const { route, arrive } = useDestination();

  useEffect(() => {
    if (!isReady || !route) return;
    navigation.navigate(route.name, route.params, { pop: true });
    arrive();
  }, [isReady, route, navigation, arrive]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={{ enabled: false }}
    >
      <Navigator screenLayout={screenLayout} screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
};
