import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Goes in a list's `refreshControl`, with `refreshing` and `onRefresh`. */
export const PullToRefresh = props => {
  const { colors } = useTheme();
  return (
    <RefreshControl
      colors={[colors.accent]}
      tintColor={colors.accent}
      progressBackgroundColor={colors.panel}
      {...props}
    />
  );
};
