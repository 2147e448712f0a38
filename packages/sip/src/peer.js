import { enoughCandidates } from './gathering.js';
import { fingerprintOf } from './sdp.js';

/**
 * One RTCPeerConnection with one audio stream, which can negotiate before the
 * microphone is open.
 */
export const createPeer = ({ platform, iceServers }) => {
  const connection = platform.createPeerConnection({ iceServers });
  let audio = null;
  let firstOffer = null;
  let remoteSdp = null;

  const listeners = [];
  const listen = (event, listener) => {
    listeners.push([event, listener]);
    connection.addEventListener(event, listener);
  };

  // A phone can silence or tap the receiver's track only after this event.
  let remoteTrack = null;
  listen('track', ({ track }) => {
    if (track.kind === 'audio') remoteTrack ??= track;
  });

  const describeLocally = async description => {
    const gathered =
      !connection.localDescription &&
      enoughCandidates(connection, iceServers.length > 0);
    await connection.setLocalDescription(description);
    await gathered;
    return connection.localDescription.sdp;
  };

  const makeFirstOffer = async () => {
    audio = connection.addTransceiver('audio', { direction: 'sendrecv' });
    return describeLocally(await connection.createOffer());
  };

  return {
    /**
     * A later offer is not applied until it is answered. A refusal then leaves
     * nothing to roll back, which would leave Chromium deaf.
     */
    offer: async () => {
      if (remoteSdp) return (await connection.createOffer()).sdp;
      firstOffer ??= makeFirstOffer();
      return firstOffer;
    },

    takeEarlyAnswer: sdp =>
      connection.setRemoteDescription({ type: 'pranswer', sdp }),

    takeAnswer: async sdp => {
      if (remoteSdp) await describeLocally(await connection.createOffer());
      await connection.setRemoteDescription({ type: 'answer', sdp });
      remoteSdp = sdp;
    },

    answer: async sdp => {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      // A stream that the offer itself refuses has stopped, and would throw.
      const streams = connection
        .getTransceivers()
        .filter(it => it.direction !== 'stopped');
      audio ??= streams.find(it => it.receiver.track.kind === 'audio');
      for (const stream of streams) {
        stream.direction = stream.mid === audio.mid ? 'sendrecv' : 'inactive';
      }
      remoteSdp = sdp;
      return describeLocally(await connection.createAnswer());
    },

    /** Whether this offer comes from another connection than the last one. */
    isStrangerTo: sdp =>
      remoteSdp !== null && fingerprintOf(sdp) !== fingerprintOf(remoteSdp),

    send: track => audio.sender.replaceTrack(track),
    remoteTrack: () => remoteTrack,

    /** Null on phones, and where RFC 4733 was not agreed. */
    dtmfSender: () =>
      audio?.sender.dtmf?.canInsertDTMF &&
      /telephone-event/i.test(connection.remoteDescription?.sdp)
        ? audio.sender.dtmf
        : null,

    state: () => connection.connectionState,
    onStateChange: listener => listen('connectionstatechange', listener),
    getStats: () => connection.getStats(),
    close: () => {
      // Chromium keeps some closed connections, and so whatever listens to them.
      listeners.forEach(pair => connection.removeEventListener(...pair));
      connection.close();
    }
  };
};
