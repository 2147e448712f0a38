import { useTranslation } from 'react-i18next';

import { DeleteRecordingButton } from './DeleteRecordingButton';
import { RecordingPlayback } from './RecordingPlayback';
import { EmptyState } from '../../components/Notices';
import { Column } from '../../components/Panes';
import { Caption } from '../../components/Typography';
import { useDayNames } from '../../components/useDayNames';
import { formatClock } from '../../rules/times';
import { CallParty } from '../calls/CallParty';

export const RecordingDetails = ({ recording }) => {
  const { t } = useTranslation();
  const { dayOf } = useDayNames();
  if (!recording) {
    return <EmptyState icon="play-circle" title={t('recordings.choose')} />;
  }
  const { createdAt } = recording;
  return (
    <Column>
      <CallParty call={recording}>
        <Caption centered>
          {[dayOf(createdAt), formatClock(createdAt)].join(' · ')}
        </Caption>
      </CallParty>
      <RecordingPlayback recording={recording} />
      <DeleteRecordingButton recording={recording} />
    </Column>
  );
};
