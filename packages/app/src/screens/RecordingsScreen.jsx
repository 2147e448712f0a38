import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordingDetails } from './recordings/RecordingDetails';
import {
  BlockedPlaybackNote,
  useStopOnLeaving
} from './recordings/RecordingPlayback';
import { RecordingRow } from './recordings/RecordingRow';
import { useFinishedRecordings } from './recordings/useFinishedRecordings';
import { TitledPage } from '../components/Headers';
import { EmptyState, FailedState, LoadingState } from '../components/Notices';
import { SplitPanes } from '../components/Panes';
import { RowList } from '../components/RowList';
import { withDayHeadings } from '../rules/times';
import { usePlayback } from '../store/playback';
import { useRecordings } from '../store/recordings';

const RecordingList = ({ firstId }) => {
  const { t } = useTranslation();
  const recordings = useFinishedRecordings();
  const stop = usePlayback(state => state.stop);
  const [selectedId, setSelectedId] = useState(firstId);
  const items = useMemo(
    () => withDayHeadings(recordings, row => row.createdAt),
    [recordings]
  );
  const [firstIndex] = useState(() =>
    items.findIndex(item => item.id === firstId)
  );

  if (recordings.length === 0) {
    return (
      <EmptyState
        icon="disc"
        title={t('recordings.empty')}
        hint={t('recordings.emptyHint')}
      />
    );
  }

  const onSelect = id => {
    if (id !== selectedId) stop();
    setSelectedId(id);
  };
  const selected = recordings.find(({ id }) => id === selectedId);
  return (
    <>
      <BlockedPlaybackNote />
      <SplitPanes
        list={
          <RowList
            items={items}
            Row={RecordingRow}
            rowProps={{ selectedId, onSelect }}
            // One earlier, which may be the day's heading.
            initialScrollIndex={firstIndex > 1 ? firstIndex - 1 : undefined}
          />
        }
        detail={<RecordingDetails recording={selected} />}
      />
    </>
  );
};

/** The route's `id`, if any, is the recording to start at. */
export const RecordingsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const status = useRecordings(state => state.status);
  const load = useRecordings(state => state.load);
  useStopOnLeaving();
  return (
    <TitledPage title={t('recordings.title')} onBack={navigation.goBack}>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <FailedState onRetry={load} />}
      {status === 'ready' && <RecordingList firstId={route.params?.id} />}
    </TitledPage>
  );
};
