import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/Controls';
import { ConfirmDialog } from '../../components/Dialogs';
import { usePlayback } from '../../store/playback';
import { useRecordings } from '../../store/recordings';

export const DeleteRecordingButton = ({
  recording,
  as: Button = ActionButton,
  ...props
}) => {
  const { t } = useTranslation();
  const remove = useRecordings(state => state.remove);
  const stop = usePlayback(state => state.stop);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        icon="trash-2"
        label={t('recordings.delete')}
        onPress={() => setAsking(true)}
        {...props}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('recordings.deleteTitle')}
          message={t('recordings.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            stop();
            remove(recording);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
