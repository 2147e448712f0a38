import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

test('tells of another network, but not of a weaker signal', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;

  report({ type: 'wifi', details: { ipAddress: '192.0.2.1', strength: 90 } });
  report({ type: 'wifi', details: { ipAddress: '192.0.2.1', strength: 40 } });
  report({ type: 'wifi', details: { ipAddress: '192.0.2.2', strength: 90 } });
  report({ type: 'none', details: null });
  expect(listener.mock.calls).toEqual([
    [true, false],
    [true, true],
    [false, true]
  ]);
});
