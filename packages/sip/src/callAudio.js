/** One call's microphone and loudspeaker, and whoever listens in on them. */
export const createCallAudio = ({
  platform,
  onMicrophoneFault,
  onUnplugged
}) => {
  const tracks = { local: null, remote: null };
  const taps = new Set();
  let opening = null;
  let microphone = null;
  let stopPlaying = null;
  let switches = { isMuted: false, isHeld: false };
  let isClosed = false;

  const applySwitches = () => {
    const { isMuted, isHeld } = switches;
    if (tracks.local) tracks.local.enabled = !isMuted && !isHeld;
    if (tracks.remote) tracks.remote.enabled = !isHeld;
  };

  const attach = ({ listener, stops }, side) => {
    stops[side]?.();
    stops[side] =
      tracks[side] &&
      platform.tap(tracks[side], chunk => listener({ side, ...chunk }));
  };

  const detach = tap => {
    if (taps.delete(tap)) Object.values(tap.stops).forEach(stop => stop?.());
  };

  const setTrack = (side, track) => {
    tracks[side] = track;
    applySwitches();
    taps.forEach(tap => attach(tap, side));
  };

  const openMicrophone = async () => {
    const stream = !isClosed && (await platform.openMicrophone());
    if (isClosed) {
      if (stream) platform.closeMicrophone(stream);
      throw new Error('The call ended before the microphone was open');
    }
    setTrack('local', stream.getAudioTracks()[0]);
    if (microphone) platform.closeMicrophone(microphone);
    microphone = stream;
    tracks.local.onended = () => {
      if (isClosed) return;
      opening = null;
      onUnplugged();
    };
    return tracks.local;
  };

  return {
    /** Resolves to the microphone's track, which it opens once. */
    microphone: () => {
      if (!opening) {
        opening = openMicrophone();
        opening.catch(onMicrophoneFault);
      }
      return opening;
    },

    play: track => {
      if (isClosed || track === tracks.remote) return;
      stopPlaying?.();
      stopPlaying = track && platform.play(track);
      setTrack('remote', track);
    },

    isHeld: () => switches.isHeld,
    set: changes => {
      switches = { ...switches, ...changes };
      applySwitches();
    },

    tap: listener => {
      const tap = { listener, stops: {} };
      taps.add(tap);
      Object.keys(tracks).forEach(side => attach(tap, side));
      return () => detach(tap);
    },

    close: () => {
      if (isClosed) return;
      isClosed = true;
      taps.forEach(detach);
      stopPlaying?.();
      if (microphone) platform.closeMicrophone(microphone);
      if (tracks.local) tracks.local.onended = null;
      Object.assign(tracks, { local: null, remote: null });
    }
  };
};
