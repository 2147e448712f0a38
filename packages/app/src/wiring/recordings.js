import { openChunkedList } from '../services/chunkedList';
import { createPlayback } from '../store/playback';
import { createRecorder } from '../store/recorder';
import { createRecordings } from '../store/recordings';

export const wireRecordings = (session, { adapters, notices }) => {
  const { callEngine, newId, openPlayer, recordingFiles: files } = adapters;
  const { calls, history } = session;
  const onFailure = notices.getState().showFailure;
  const isInCall = () => calls.getState().calls.length > 0;

  const recordings = createRecordings({
    list: openChunkedList(session.storage, 'recordings'),
    files,
    newId,
    onFailure,
    onLink: (recordId, recordingId) => {
      const call = calls.getState().calls.find(it => it.recordId === recordId);
      return call
        ? calls.getState().linkRecording(call.id, recordingId)
        : history.getState().linkRecording(recordId, recordingId);
    }
  });
  recordings.getState().load();

  const recorder = createRecorder({
    engine: callEngine,
    findCall: id => calls.getState().calls.find(call => call.id === id),
    freeBytes: files.freeBytes,
    openRecording: call =>
      recordings
        .getState()
        .open({ ...call, remoteName: session.nameCaller(call) }),
    onFailure
  });

  const playback = createPlayback({ files, openPlayer, isInCall, onFailure });

  session.onClose(
    calls.subscribe(state => state.calls, recorder.getState().followCalls),
    calls.subscribe(isInCall, playback.getState().stop),
    playback.getState().stop,
    recorder.getState().stopAll,
    // The wipe comes next, and must find every file.
    recordings.getState().whenWritten
  );

  return { playback, recorder, recordings };
};
