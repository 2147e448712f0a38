import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/Controls';
import { useRecordings } from '../../store/recordings';
import { space } from '../../theme';
import {
  BlockedPlaybackNote,
  RecordingPlayback,
  useStopOnLeaving
} from '../recordings/RecordingPlayback';

export const CallRecording = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = useRecordings(state =>
    state.recordings.find(row => row.id === id)
  );
  useStopOnLeaving();
  if (!recording) return null;
  return (
    <View style={{ gap: space.tight }}>
      <RecordingPlayback recording={recording} />
      <BlockedPlaybackNote />
      <ActionButton
        kind="plain"
        label={t('recordings.open')}
        onPress={() => navigation.navigate('Recordings', { id })}
      />
    </View>
  );
};
