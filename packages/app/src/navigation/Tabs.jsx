import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { AccountHeader } from './AccountHeader';
import { screenLayout } from './screenLayout';
import { Page } from '../components/Panes';
import { TabBar } from '../components/TabBar';
import { useBrowserBack } from '../components/goingBack';
import {
  ContactsScreen,
  DirectoryScreen,
  HistoryScreen,
  KeypadScreen,
  MessagesScreen
} from '../screens';
import { MicrophoneBanner } from '../screens/calls/MicrophoneBanner';
import { useUnreadCount } from '../screens/messages/useUnreadCount';
import { useMissedCalls } from '../store/missedCalls';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
  { name: 'Keypad', icon: 'grid', component: KeypadScreen },
  { name: 'History', icon: 'clock', component: HistoryScreen },
  { name: 'Directory', icon: 'book-open', component: DirectoryScreen },
  { name: 'Messages', icon: 'message-square', component: MessagesScreen },
  { name: 'Contacts', icon: 'users', component: ContactsScreen }
];

const AppTabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const badge = (key, count) => ({ count, countLabel: t(key, { count }) });
  const missedCount = useMissedCalls(state => state.ids.length);
  const badges = {
    History: badge('common.missed', missedCount),
    Messages: badge('common.unread', useUnreadCount())
  };
  useBrowserBack(state.index > 0 && navigation.goBack);
  return (
    <TabBar
      tabs={TABS.map(({ name, icon }) => ({
        name,
        icon,
        label: t(`common.tabs.${name}`),
        ...badges[name]
      }))}
      current={state.routes[state.index].name}
      onSelect={name => navigation.navigate(name)}
    />
  );
};

export const Tabs = ({ navigation }) => (
  <Page edges={['top', 'left', 'right']} avoidsKeyboard={false}>
    <AccountHeader onOpenSettings={() => navigation.navigate('Preferences')} />
    <MicrophoneBanner />
    <Navigator
      tabBar={props => <AppTabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component }) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  </Page>
);
