import { routeNumber } from './dialPlan';

test.each([
  ['0', '0'],
  ['20', '20'],
  ['204500', '204500'],
  ['*21*900002045#', '*21*900002045#'],
  ['900002045', '9900002045'],
  ['9900002045', '9900002045'],
  ['2000001', '92000001'],
  ['+998710000001', '9+998710000001']
])('with the outside line 9, %s is sent as %s', (number, routed) => {
  expect(routeNumber(number, { country: 'UZ', outsideLinePrefix: '9' })).toBe(
    routed
  );
  expect(routeNumber(number, { outsideLinePrefix: '' })).toBe(number);
});
