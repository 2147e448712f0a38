import { enoughCandidates } from './gathering.js';

const SDP = 'application/sdp';

/** One call's audio, as sip.js's SessionDescriptionHandler. */
export const createMedia = ({ platform, iceServers, onMicrophoneFault }) => {
  let connection = null;
  let microphone = null;
  let stopPlaying = null;
  let muted = false;
  let closed = false;

  const applyMute = () =>
    microphone?.getAudioTracks().forEach(track => {
      track.enabled = !muted;
    });

  const close = () => {
    closed = true;
    stopPlaying?.();
    connection?.close();
    if (microphone) platform.closeMicrophone(microphone);
    connection = null;
    microphone = null;
    stopPlaying = null;
  };

  const open = async () => {
    microphone = await platform.openMicrophone().catch(error => {
      onMicrophoneFault();
      throw error;
    });
    if (closed) {
      close();
      throw new Error('The call ended while the microphone was opening');
    }
    applyMute();
    connection = platform.createPeerConnection({ iceServers });
    connection.addEventListener('track', ({ track }) => {
      stopPlaying?.();
      stopPlaying = platform.play(track);
    });
    connection.addTrack(microphone.getAudioTracks()[0], microphone);
  };

  return {
    close,
    hasDescription: contentType => contentType === SDP,

    getDescription: async () => {
      if (!connection) await open();
      const description = await (connection.signalingState ===
      'have-remote-offer'
        ? connection.createAnswer()
        : connection.createOffer());
      const gathered =
        !connection.localDescription &&
        enoughCandidates(connection, iceServers.length > 0);
      await connection.setLocalDescription(description);
      await gathered;
      return { body: connection.localDescription.sdp, contentType: SDP };
    },

    setDescription: async sdp => {
      if (!connection) await open();
      const type =
        connection.signalingState === 'have-local-offer' ? 'answer' : 'offer';
      await connection.setRemoteDescription({ type, sdp });
    },

    setMuted: value => {
      muted = value;
      applyMute();
    }
  };
};
