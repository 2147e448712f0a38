const timeOf = time => new Date(time).toISOString();

const describeStats = stats =>
  stats
    ? `${stats.codec}, loss ${stats.lossPercent}%, jitter ${stats.jitterMs} ms, round trip ${stats.roundTripMs} ms`
    : 'no audio';

/** For the help desk, so in English. It names no colleague and no number. */
export const diagnosticsReport = ({ account, lineEvents, calls, ...facts }) =>
  [
    `Jarang ${facts.appVersion}, ${timeOf(Date.now())}`,
    `Device: ${facts.deviceName}`,
    `Server: ${account.serverUrl} (${account.isServerConnected ? 'connected' : 'not connected'})`,
    `Extension: ${account.extension}`,
    `Microphone: ${facts.microphone}`,
    `Notifications: ${facts.alerts}`,
    `Do not disturb: ${facts.doNotDisturb ? 'on' : 'off'}`,
    '',
    'Registration',
    ...lineEvents.map(({ at, state, reason }) =>
      [timeOf(at), state, reason].filter(Boolean).join('  ')
    ),
    '',
    'Last calls',
    ...calls.map(call =>
      [
        call.startedAt,
        call.direction,
        `${call.durationSec} s`,
        `ended: ${call.endReason}`,
        describeStats(call.stats)
      ].join('  ')
    ),
    ''
  ].join('\n');
