import { Linking } from 'react-native';

export const links = {
  subscribe: listener => {
    Linking.getInitialURL().then(url => url && listener(url));
    Linking.addEventListener('url', ({ url }) => listener(url));
  },
  // A phone has no second copy to pass a link to, and no claim to make.
  passOn: () => {},
  claim: null
};
