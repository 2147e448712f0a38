import { toneFor } from './callTone';

test.each([
  [['incoming'], 'ringtone'],
  [['incoming', 'incoming'], 'ringtone'],
  [['active', 'incoming'], 'waiting'],
  [['held', 'dialing'], 'ringback'],
  [['held', 'active'], null]
])('calls that are %j sound as %s', (states, tone) => {
  expect(toneFor(states.map(state => ({ state })))).toBe(tone);
});

test("the PBX's early media replaces our ringback", () => {
  expect(toneFor([{ state: 'ringing', earlyMedia: true }])).toBeNull();
});
