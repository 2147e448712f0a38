import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Controls';
import { useIsConcealed } from '../../components/Layers';
import { SeekBar } from '../../components/SeekBar';
import { Caption } from '../../components/Typography';
import { formatDuration } from '../../rules/times';
import { useIsInCall } from '../../store/calls';
import { usePlayback } from '../../store/playback';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../../theme';

/** Stops the sound when the user leaves the screen, or the lock covers it. */
export const useStopOnLeaving = () => {
  const isConcealed = useIsConcealed();
  const stop = usePlayback(state => state.stop);
  useFocusEffect(
    useCallback(() => (isConcealed ? undefined : stop), [isConcealed, stop])
  );
};

export const PlayButton = ({ recording, onPlay }) => {
  const { t } = useTranslation();
  const play = usePlayback(state => state.play);
  const pause = usePlayback(state => state.pause);
  const isPlaying = usePlayback(
    state => state.isPlaying && state.recordingId === recording.id
  );
  const start = () => {
    onPlay?.();
    play(recording);
  };
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      color="accent"
      label={t(isPlaying ? 'recordings.pause' : 'recordings.play')}
      disabled={useIsInCall()}
      onPress={isPlaying ? pause : start}
    />
  );
};

/** The seek bar and the time, after `children`. */
export const PlaybackPosition = ({ recording, style, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const seek = usePlayback(state => state.seek);
  const positionSec = usePlayback(state =>
    state.recordingId === recording.id ? state.positionSec : 0
  );
  return (
    <View style={[styles.position, style]}>
      {children}
      <SeekBar
        label={t('recordings.position')}
        value={positionSec}
        length={recording.durationSec}
        disabled={useIsInCall()}
        onSeek={seconds => seek(recording, seconds)}
      />
      <Caption style={styles.time} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {[positionSec, recording.durationSec].map(formatDuration).join(' / ')}
      </Caption>
    </View>
  );
};

export const BlockedPlaybackNote = () => {
  const { t } = useTranslation();
  return (
    useIsInCall() && (
      <Caption centered style={{ padding: space.near }}>
        {t('recordings.blocked')}
      </Caption>
    )
  );
};

export const RecordingPlayback = ({ recording }) => (
  <PlaybackPosition recording={recording} style={useStyles().strip}>
    <PlayButton recording={recording} />
  </PlaybackPosition>
);

const useStyles = themedStyles(colors => ({
  position: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  time: { marginLeft: space.tight, fontVariant: ['tabular-nums'] },
  strip: {
    minHeight: size.row,
    paddingLeft: space.tight,
    paddingRight: 15,
    borderRadius: size.radius,
    backgroundColor: colors.panel
  }
}));
