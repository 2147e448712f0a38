import notifee from 'react-native-notify-kit';

export const battery = {
  isRestricted: () => notifee.isBatteryOptimizationEnabled(),
  openSettings: () => notifee.openBatteryOptimizationSettings()
};
