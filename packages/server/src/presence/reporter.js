import clamp from 'lodash/clamp.js';
import { setTimeout as pause } from 'node:timers/promises';

import { strongestOf } from './board.js';
import { socketsOf } from '../realtime/sockets.js';

const THIS_PROCESS = 'this';

// When everyone comes back at once, as after a restart, telling each follower of
// each arrival would cost more than the arrivals. Longer rounds gather them.
const roundMsAfter = arrivals => clamp(arrivals * 8, 20, 4000);

/**
 * Keeps the board in step with the other processes. Gives `report(userId)`, for
 * when that user's sockets in this process have changed.
 */
export const createReporter = ({ io, peers, onClose }, board) => {
  const unreported = new Set();
  let arrivals = 0;
  let isReporting = false;
  let isClosed = false;

  peers.on('presence changes', (entries, from) => board.update(from, entries));
  peers.on('presence of all', (entries, from) => board.replace(from, entries));
  peers.on('gone', (_, from) => board.replace(from, []));
  const tellOfAll = () =>
    peers.tell('presence of all', board.entriesOf(THIS_PROCESS));
  peers.on('presence wanted', tellOfAll);
  peers.on('missed', () => {
    peers.tell('presence wanted');
    // One of the lost notes may have been the same request.
    tellOfAll();
  });
  onClose(() => {
    isClosed = true;
  });

  const entryOf = userId => [
    userId,
    strongestOf(socketsOf(io, userId).map(it => it.data.presence))
  ];

  const reportInRounds = async () => {
    isReporting = true;
    while (unreported.size > 0 && !isClosed) {
      const entries = [...unreported].map(entryOf);
      const roundMs = roundMsAfter(arrivals);
      unreported.clear();
      arrivals = 0;
      peers.tell('presence changes', entries);
      board.update(THIS_PROCESS, entries);
      await pause(roundMs, null, { ref: false });
    }
    isReporting = false;
  };

  return (userId, { isArrival } = {}) => {
    unreported.add(userId);
    if (isArrival) arrivals++;
    if (!isReporting) reportInRounds();
  };
};
