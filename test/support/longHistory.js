import { recordSeconds } from './longRecording.js';

// Runs in the page.
const storeCalls = async ({ callCount, recordedSec }) => {
  const write = entries =>
    new Promise(resolve => {
      const opening = indexedDB.open('jarang-data');
      opening.onsuccess = () => {
        const turn = opening.result.transaction('values', 'readwrite');
        for (const [key, value] of entries) {
          turn.objectStore('values').put(value, key);
        }
        turn.oncomplete = resolve;
      };
    });
  const times = (length, make) => Array.from({ length }, (_, at) => make(at));

  const calls = times(callCount, at => ({
    id: crypto.randomUUID(),
    direction: at % 3 ? 'in' : 'out',
    remoteNumber: `+99871${1_000_000 + ((at * 7919) % 9000)}`,
    remoteName: at % 2 ? 'Гулчеҳра Абдураҳмонова' : null,
    status: at % 6 === 1 ? 'missed' : 'answered',
    startedAt: new Date(Date.now() - at * 432_000).toISOString(),
    durationSec: at % 6 === 1 ? 0 : 1 + (at % 300),
    recordingId: at === 0 ? 'long' : null
  }));
  const { id: callId, remoteNumber, remoteName, startedAt } = calls[0];
  const recording = {
    id: 'long',
    callId,
    filePath: 'long.wav',
    durationSec: recordedSec,
    createdAt: startedAt,
    remoteNumber,
    remoteName
  };

  await write([
    ['account/recordings/1', JSON.stringify([recording])],
    ...times(callCount / 500, at => [
      `account/history/${callCount / 500 - at}`,
      JSON.stringify(calls.slice(at * 500, (at + 1) * 500))
    ])
  ]);
};

/** Stores 200 calls a day, the newest with a recording. */
export const seedHistory = async (page, { callCount, recordedSec }) => {
  await page.evaluate(storeCalls, { callCount, recordedSec });
  await recordSeconds(page, 'long.wav', recordedSec);
};
