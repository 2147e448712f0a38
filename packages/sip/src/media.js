import { createEmitter } from '@jarang/shared/emitter.js';
import PQueue from 'p-queue';

import {
  asHeld,
  createVersioning,
  hidesAddresses,
  refusesAudio,
  SDP
} from './sdp.js';

// Opening the microphone would hold up our reply to the PBX's challenge.
const INVITE_HEAD_START_MS = 30;

/**
 * One call's offers and answers, over as many connections as it needs. Hold is
 * written only into the copy that is sent: `audio` does the silencing.
 */
export const createMedia = ({ firstPeer, openPeer, audio, isOffered }) => {
  const events = createEmitter();
  const steps = new PQueue({ concurrency: 1 });
  const stamp = createVersioning();
  const peers = new Set();
  let isHoldAgreed = false;
  let openOffer = null;
  let readyAnswer = null;
  let abort = null;

  const aborted = new Promise((resolve, reject) => {
    abort = () => reject(new Error('The call has ended'));
  });
  aborted.catch(() => {});

  // A closed connection leaves its promises pending for ever.
  const inTurn = step =>
    steps.add(() =>
      peers.size > 0 ? Promise.race([aborted, step()]) : aborted
    );

  const keep = added => {
    peers.add(added);
    added.onStateChange(() => {
      if (added === peer) events.emit('connection', added.state());
    });
    return added;
  };
  let peer = keep(firstPeer);

  const dropUnlessUsed = other => {
    if (other !== peer && peers.delete(other)) other.close();
  };

  const switchTo = next => {
    const previous = peer;
    peer = next;
    audio.play(next.remoteTrack());
    dropUnlessUsed(previous);
  };

  const connect = async next => {
    await next.send(await audio.microphone());
    switchTo(next);
  };

  const write = (sdp, isHeld) => stamp(isHeld ? asHeld(sdp) : sdp);

  const offerFrom = async (source, isHeld) => ({
    sdp: write(await source.offer(), isHeld),
    withdraw: () => dropUnlessUsed(source),
    settle: sdp =>
      inTurn(async () => {
        await source.takeAnswer(sdp);
        await connect(source);
        isHoldAgreed = isHeld;
        // Some PBXs answer every hold with `inactive`.
        if (!isHeld) events.emit('heldByRemote', refusesAudio(sdp));
      })
  });

  const offerAheadOfMicrophone = async () => {
    const offer = await offerFrom(peer, audio.isHeld());
    setTimeout(audio.microphone, INVITE_HEAD_START_MS);
    if (peer.state() !== 'new' || !hidesAddresses(offer.sdp)) return offer;
    await audio.microphone();
    const next = keep(openPeer());
    await next.offer();
    switchTo(next);
    return offerFrom(next, audio.isHeld());
  };

  const answer = async sdp => {
    const source = peer.isStrangerTo(sdp) ? keep(openPeer()) : peer;
    try {
      // First, or some browsers would hide their addresses.
      await audio.microphone();
      const local = await source.answer(sdp);
      await connect(source);
      isHoldAgreed = audio.isHeld();
      readyAnswer = write(local, isHoldAgreed);
      events.emit('heldByRemote', refusesAudio(sdp));
    } finally {
      dropUnlessUsed(source);
    }
  };

  const close = () => {
    audio.close();
    abort();
    peers.forEach(each => each.close());
    peers.clear();
  };

  return {
    on: events.on,
    close,
    peer: () => peer,
    isHoldAgreed: () => isHoldAgreed,

    /** For a re-INVITE. `isFresh` offers a new connection beside the old one. */
    offer: ({ isHeld, isFresh }) =>
      inTurn(() => offerFrom(isFresh ? keep(openPeer()) : peer, isHeld)),

    reopenMicrophone: () =>
      inTurn(async () => peer.send(await audio.microphone())),

    playEarly: sdp =>
      inTurn(async () => {
        await peer.takeEarlyAnswer(sdp);
        await connect(peer);
      }),

    /** sip.js's SessionDescriptionHandler. */
    handler: {
      close,
      hasDescription: contentType => contentType.toLowerCase().startsWith(SDP),
      setDescription: async sdp => {
        const offer = openOffer;
        openOffer = null;
        await (isOffered() ? inTurn(() => answer(sdp)) : offer?.settle(sdp));
      },
      getDescription: async () => {
        if (!readyAnswer) openOffer = await inTurn(offerAheadOfMicrophone);
        const body = readyAnswer ?? openOffer.sdp;
        readyAnswer = null;
        return { body, contentType: SDP };
      }
    }
  };
};
