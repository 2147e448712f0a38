import { AppState } from 'react-native';

// iOS is "inactive" under its own prompts, while the user is still with us.
const isShown = state => state !== 'background';

export const foreground = {
  isActive: () => isShown(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(isShown(state))
    );
    return () => subscription.remove();
  }
};
