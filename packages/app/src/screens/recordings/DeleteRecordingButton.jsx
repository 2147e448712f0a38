import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components/Dialogs';
import { usePlayback } from '../../store/playback';
import { useRecordings } from '../../store/recordings';

export const DeleteRecordingButton = ({ recording, iconOnly }) => {
  const { t } = useTranslation();
  const remove = useRecordings(state => state.remove);
  const stop = usePlayback(state => state.stop);
  return (
    <DeleteButton
      iconOnly={iconOnly}
      label={t('recordings.delete')}
      title={t('recordings.deleteTitle')}
      message={t('recordings.deleteMessage')}
      onDelete={() => {
        stop();
        remove(recording);
      }}
    />
  );
};
