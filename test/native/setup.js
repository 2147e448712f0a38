import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock')
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// Nothing has a size in Jest, and a list with no height draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(60)
  };
});

// Hermes has no Buffer, and this library picks its decoders by that as it loads.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
