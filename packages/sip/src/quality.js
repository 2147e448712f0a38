const SAMPLE_MS = 1000;
const WINDOW_SAMPLES = 5;
const WEAK = { lossPercent: 5, jitterMs: 60, roundTripMs: 600 };

const inMs = seconds =>
  seconds === undefined ? null : Math.round(seconds * 1000);

const lossPercentOf = (lost, received) =>
  lost > 0 ? Math.round((1000 * lost) / (lost + received)) / 10 : 0;

const readSample = report => {
  const entries = [...report.values()];
  const find = type => entries.find(it => it.type === type) ?? {};
  const inbound = find('inbound-rtp');
  const path = report.get(find('transport').selectedCandidatePairId);
  const codec = report.get(inbound.codecId ?? find('outbound-rtp').codecId);
  return {
    received: inbound.packetsReceived ?? 0,
    lost: inbound.packetsLost ?? 0,
    sentLossPercent: 100 * (find('remote-inbound-rtp').fractionLost ?? 0),
    codec: codec?.mimeType.replace('audio/', '') ?? null,
    jitterMs: inMs(inbound.jitter),
    roundTripMs: inMs(path?.currentRoundTripTime)
  };
};

const judge = samples => {
  if (samples.length < WINDOW_SAMPLES) return 'good';
  const [first, last] = [samples[0], samples[samples.length - 1]];
  const received = last.received - first.received;
  if (received === 0) return 'silent';
  const lossPercent = lossPercentOf(last.lost - first.lost, received);
  return Math.max(lossPercent, last.sentLossPercent) > WEAK.lossPercent ||
    last.jitterMs > WEAK.jitterMs ||
    last.roundTripMs > WEAK.roundTripMs
    ? 'weak'
    : 'good';
};

/** Judges a call's last seconds, and sums up the whole call for diagnostics. */
export const createQualityMeter = ({ record, getStats }) => {
  const total = { received: 0, lost: 0 };
  let samples = [];
  let stats = null;

  const note = sample => {
    // A new connection counts from nought.
    if (sample.received < samples[samples.length - 1]?.received) samples = [];
    const previous = samples[samples.length - 1] ?? { received: 0, lost: 0 };
    total.received += sample.received - previous.received;
    total.lost += sample.lost - previous.lost;

    const { codec, jitterMs, roundTripMs } = sample;
    const lossPercent = lossPercentOf(total.lost, total.received);
    if (codec) stats = { codec, lossPercent, jitterMs, roundTripMs };

    const { state, heldByRemote, reconnecting } = record.describe();
    const expectsAudio = state === 'active' && !heldByRemote && !reconnecting;
    samples = [...(expectsAudio ? samples : []), sample].slice(-WINDOW_SAMPLES);
    record.update({ quality: judge(samples) });
  };

  // Refused by a connection that has just been closed.
  const measure = () =>
    getStats()
      .then(readSample)
      .then(note, () => {});

  return {
    stats: () => stats,
    start: () => {
      const timer = setInterval(measure, SAMPLE_MS);
      record.on('ended', () => clearInterval(timer));
    }
  };
};
