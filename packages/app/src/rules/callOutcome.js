const statusOf = ({ direction, answeredAt, endReason }) => {
  if (answeredAt !== null || endReason === 'answered_elsewhere') {
    return 'answered';
  }
  return direction === 'in' && endReason !== 'local' ? 'missed' : 'cancelled';
};

/** The CallRecord of a call that has ended. */
export const callRecordFor = call => ({
  id: call.recordId,
  direction: call.direction,
  remoteNumber: call.remoteNumber,
  remoteName: call.remoteName,
  status: statusOf(call),
  startedAt: new Date(call.startedAt).toISOString(),
  // At least 1 when answered here, since 0 means answered on another device.
  durationSec:
    call.answeredAt === null
      ? 0
      : Math.max(1, Math.round((call.endedAt - call.answeredAt) / 1000)),
  recordingId: call.recordingId
});

export const wasAnsweredElsewhere = record =>
  record.status === 'answered' && record.durationSec === 0;

// The user saw these happen, or was never meant to see the call at all.
const QUIET_ENDS = [
  'local',
  'remote',
  'answered_elsewhere',
  'do_not_disturb',
  'line_busy'
];

export const endsQuietly = call => QUIET_ENDS.includes(call.endReason);

export const hasFailed = call =>
  !endsQuietly(call) && call.endReason !== 'transferred';
