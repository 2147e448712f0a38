import { BackHandler } from 'react-native';

export const onBackKey = listener => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};
