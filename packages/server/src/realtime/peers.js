import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

const NOTE_EVENT = 'peer:note';
const BEAT_EVERY_MS = 1000;
const BEATS_UNTIL_MISSED = 2;
const BEATS_UNTIL_GONE = 5;

/**
 * The other server processes on this database. Socket.IO's adapter carries the
 * notes, but may swap them, and drops them unseen while its link is down, so
 * each process numbers its own.
 *
 * `on(topic, (payload, peerId) => {})` hears each peer's notes in order, and:
 * - `missed`: notes of that peer were lost, or sent before we met;
 * - `gone`: it stopped or died, perhaps before telling of its last work.
 */
export const createPeers = ({ db, io, onClose }) => {
  const ownId = randomUUID();
  const events = new EventEmitter();
  const peers = new Map();
  let sent = 0;
  let isClosed = false;

  const send = (topic, payload) =>
    io.serverSideEmit(NOTE_EVENT, {
      from: ownId,
      number: ++sent,
      topic,
      payload
    });

  const passOn = peer => {
    while (peer.early.has(peer.next)) {
      const { topic, payload } = peer.early.get(peer.next);
      peer.early.delete(peer.next++);
      peer.stuckBeats = 0;
      events.emit(topic, payload, peer.id);
    }
  };

  const skipLostNotes = peer => {
    peer.next = Math.min(...peer.early.keys());
    events.emit('missed', null, peer.id);
    passOn(peer);
  };

  const hear = note => {
    if (isClosed) return;
    const isNew = !peers.has(note.from);
    if (isNew) {
      peers.set(note.from, { id: note.from, next: 1, early: new Map() });
      send('beat');
    }
    const peer = peers.get(note.from);
    peer.silentBeats = 0;
    if (note.number >= peer.next) peer.early.set(note.number, note);
    if (isNew && note.number > 1) skipLostNotes(peer);
    else passOn(peer);
  };

  // Counted in beats, not by the clock: a stall of ours is no fault of a peer's.
  const beat = () => {
    send('beat');
    for (const peer of peers.values()) {
      if (++peer.silentBeats > BEATS_UNTIL_GONE) {
        peers.delete(peer.id);
        events.emit('gone', null, peer.id);
      } else if (
        peer.early.size > 0 &&
        ++peer.stuckBeats >= BEATS_UNTIL_MISSED
      ) {
        skipLostNotes(peer);
      }
    }
  };

  io.on(NOTE_EVENT, hear);
  beat();
  const timer = setInterval(beat, BEAT_EVERY_MS);
  onClose(() => {
    isClosed = true;
    clearInterval(timer);
  });

  return {
    on: (topic, listener) => events.on(topic, listener),
    tell: (topic, payload) => {
      if (peers.size > 0 && !db.$client.ending) send(topic, payload);
      // A process that we have yet to meet will see the gap.
      else sent++;
    }
  };
};
