import { Linking } from 'react-native';

import { windowLife } from './windowLife';

export const links = {
  subscribe: listener => {
    // A link that opens a new window sends no event.
    windowLife.on('opened', () =>
      Linking.getInitialURL().then(url => url && listener(url))
    );
    Linking.addEventListener('url', ({ url }) => listener(url));
  },
  // A phone has no second copy to pass a link to, and no claim to make.
  passOn: () => {},
  claim: null
};
