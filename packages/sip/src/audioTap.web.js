let context = null;
let loading = null;
let tapCount = 0;

const loadWorklet = async () => {
  if (!context) {
    context = new AudioContext({ latencyHint: 'playback' });
    context.suspend();
  }
  loading ??= context.audioWorklet.addModule('/audioTap.worklet.js');
  await loading;
};

/** Resolves to whether tracks can be tapped. A failure is tried again later. */
const prepare = () =>
  loadWorklet().then(
    () => true,
    () => {
      // A context remembers a module that failed to load.
      context?.close();
      context = null;
      loading = null;
      return false;
    }
  );

// Loaded at start, so that a call can be recorded while our server is down.
setTimeout(prepare);

const connect = (track, listener) => {
  const { sampleRate } = context;
  const source = context.createMediaStreamSource(new MediaStream([track]));
  const node = new AudioWorkletNode(context, 'audio-tap', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit'
  });
  node.port.onmessage = ({ data }) => listener({ samples: data, sampleRate });
  source.connect(node);
  tapCount += 1;
  context.resume();

  return () => {
    source.disconnect();
    node.port.onmessage = null;
    node.port.postMessage('close');
    tapCount -= 1;
    if (tapCount === 0) context.suspend();
  };
};

/** Passes a track's sound on as 16-bit samples. Gives the function that stops. */
export const tap = (track, listener) => {
  let isStopped = false;
  let disconnect = null;
  prepare().then(isReady => {
    if (isReady && !isStopped) disconnect = connect(track, listener);
  });
  return () => {
    if (!isStopped) disconnect?.();
    isStopped = true;
  };
};
