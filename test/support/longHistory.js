/** Runs in the page: stores 200 calls a day, the newest with a recording. */
export const seedHistory = async ({ callCount, recordedSec }) => {
  const write = (database, table, entries) =>
    new Promise(resolve => {
      const opening = indexedDB.open(database);
      opening.onupgradeneeded = () => opening.result.createObjectStore(table);
      opening.onsuccess = () => {
        const turn = opening.result.transaction(table, 'readwrite');
        for (const [key, value] of entries) {
          turn.objectStore(table).put(value, key);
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

  await write('jarang-data', 'values', [
    ['account/recordings/1', JSON.stringify([recording])],
    ...times(callCount / 500, at => [
      `account/history/${callCount / 500 - at}`,
      JSON.stringify(calls.slice(at * 500, (at + 1) * 500))
    ])
  ]);
  const second = new Int16Array(16_000);
  await write(
    'jarang-recordings',
    'pieces',
    times(recordedSec, at => [
      [recording.filePath, (at + 1) * second.length],
      new Blob([second])
    ])
  );
};
