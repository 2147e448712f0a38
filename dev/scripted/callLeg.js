const SAMPLE_RATE = 8000;
const CHUNK_MS = 100;
const HERTZ = { local: 440, remote: 880 };

const hum = hertz =>
  Int16Array.from(
    { length: (SAMPLE_RATE * CHUNK_MS) / 1000 },
    (_, index) => 8000 * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE)
  );

/** Each side hums its tone, unless it is muted or the call is held. */
const tapHum = (record, listener) => {
  const timer = setInterval(() => {
    const { state, muted } = record.describe();
    for (const side of Object.keys(HERTZ)) {
      const isSilent = state !== 'active' || (side === 'local' && muted);
      const samples = hum(isSilent ? 0 : HERTZ[side]);
      listener({ side, samples, sampleRate: SAMPLE_RATE });
    }
  }, CHUNK_MS);
  const stop = () => clearInterval(timer);
  record.on('ended', stop);
  return stop;
};

/** A switchboard's leg, wired straight to the leg at the far end. */
export const createScriptedLeg = ({ record, phone, refer, onTones }) => {
  const { id, remoteNumber } = record.describe();
  const wire = { phone, far: null, isHeld: false };
  const farCall = () => wire.far?.phone.switchboard.find(id);

  wire.connect = () =>
    record.update({
      state: wire.isHeld ? 'held' : 'active',
      heldByRemote: wire.far.isHeld,
      earlyMedia: false
    });

  const hold = async isHeld => {
    const { state } = record.describe();
    wire.isHeld = isHeld;
    if (state === 'active' || state === 'held') wire.connect();
    else if (state !== 'transferring') return;
    farCall()?.update({ heldByRemote: isHeld });
  };

  const farEndReason = endReason => {
    if (endReason === 'transferred') return endReason;
    return record.describe().state === 'incoming' ? 'busy' : 'remote';
  };

  const leg = {
    wire,
    farCall,
    number: remoteNumber,
    joinTo: call => {
      wire.far = call.wire;
      call.wire.far = wire;
      return leg;
    },
    dial: () => {},
    answer: async () => {
      wire.isHeld = false;
      // A call that replaces another first inherits its mute and hold.
      if (!phone.switchboard.find(id).isRinging) await Promise.resolve();
      wire.connect();
      wire.far.connect();
    },
    hold,
    park: () => hold(true),
    mute: muted => record.update({ muted }),
    sendDtmf: tones => wire.far && onTones(wire.far.phone.account, tones),
    tap: listener => tapHum(record, listener),
    refer: destination =>
      new Promise(resolve => {
        if (!farCall()) return resolve('remote');
        record.on('ended', call => resolve(call.endReason));
        refer(farCall(), destination).then(resolve);
      }),
    end: endReason => {
      farCall()?.update({ state: 'ended', endReason: farEndReason(endReason) });
      record.update({ state: 'ended', endReason });
    }
  };
  return leg;
};
