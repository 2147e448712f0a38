import {
  callRecordFor,
  endsQuietly,
  hasFailed,
  wasAnsweredElsewhere
} from './callOutcome';

const ended = fields => ({
  startedAt: 0,
  answeredAt: null,
  endedAt: 60_000,
  ...fields
});

test.each([
  ['in', 'remote', 'missed'],
  ['in', 'do_not_disturb', 'missed'],
  ['in', 'line_busy', 'missed'],
  ['in', 'connection_lost', 'missed'],
  ['in', 'local', 'cancelled'],
  ['in', 'answered_elsewhere', 'answered'],
  ['out', 'local', 'cancelled'],
  ['out', 'busy', 'cancelled']
])(
  'an unconnected call %s that ends as %s is %s',
  (direction, endReason, status) => {
    const record = callRecordFor(ended({ direction, endReason }));
    expect(record).toMatchObject({ status, durationSec: 0 });
    expect(wasAnsweredElsewhere(record)).toBe(status === 'answered');
  }
);

test.each([
  [17_600, 42],
  [59_900, 1]
])(
  'a call answered at %d ms of a minute lasted %d s',
  (answeredAt, durationSec) => {
    const call = ended({
      direction: 'in',
      endReason: 'connection_lost',
      answeredAt
    });
    const record = callRecordFor(call);
    expect(record).toMatchObject({ status: 'answered', durationSec });
    expect(wasAnsweredElsewhere(record)).toBe(false);
  }
);

test.each([
  ['remote', { isTold: false, sounds: false }],
  ['do_not_disturb', { isTold: false, sounds: false }],
  ['line_busy', { isTold: false, sounds: false }],
  ['transferred', { isTold: true, sounds: false }],
  ['connection_lost', { isTold: true, sounds: true }]
])('the end %s is announced as %j', (endReason, { isTold, sounds }) => {
  expect(endsQuietly({ endReason })).toBe(!isTold);
  expect(hasFailed({ endReason })).toBe(sounds);
});
