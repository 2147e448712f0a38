import { useMemo } from 'react';

import { useCalls } from '../../store/calls';
import { useRecordings } from '../../store/recordings';

/** Leaves out those that a call in progress may still extend. */
export const useFinishedRecordings = () => {
  const recordings = useRecordings(state => state.recordings);
  const calls = useCalls(state => state.calls);
  return useMemo(
    () =>
      recordings.filter(
        ({ callId }) => !calls.some(call => call.recordId === callId)
      ),
    [recordings, calls]
  );
};
