import { useIsFocused } from '@react-navigation/native';

import { Concealable } from '../components/Layers';

const WhileFocused = ({ children }) => (
  <Concealable isConcealed={!useIsFocused()} staysDrawn>
    {children}
  </Concealable>
);

/** In a browser the screens behind would still take the keyboard's focus. */
export const screenLayout = ({ children }) => (
  <WhileFocused>{children}</WhileFocused>
);
