import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ControlKey } from '../../components/Keys';
import { useTextScale } from '../../components/textScale';
import { isSteady, takesKeys } from '../../rules/callScreen';
import { canRecord } from '../../rules/recordingPolicy';
import { useCalls } from '../../store/calls';
import { useIsRecording, useRecorder } from '../../store/recorder';
import { space, themedStyles } from '../../theme';
import { SpeakerKey } from '../telephony/SpeakerKey';

const RecordKey = ({ call, behindPin }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRecording = useIsRecording(call);
  const toggle = useRecorder(state => (isRecording ? state.stop : state.start));
  return (
    <ControlKey
      label={t('calls.record')}
      tone="negative"
      isOn={isRecording}
      disabled={!isRecording && !canRecord(call)}
      onPress={behindPin(() => toggle(call.id))}
    >
      <View style={[styles.ring, isRecording && styles.redRing]}>
        <View style={styles.dot} />
      </View>
    </ControlKey>
  );
};

/** `behindPin(action)` guards what a locked phone may not do. */
export const CallControls = ({ call, behindPin, onKeypad, onTransfer }) => {
  const { t } = useTranslation();
  const mute = useCalls(state => state.mute);
  const hold = useCalls(state => state.hold);
  const styles = useStyles();
  const isEnlarged = useTextScale() > 1;
  const isHeld = call.state === 'held';
  return (
    <View style={[styles.controls, isEnlarged && styles.edgeToEdge]}>
      <ControlKey
        icon="mic-off"
        label={t('calls.mute')}
        isOn={call.muted}
        onPress={() => mute(call.id, !call.muted)}
      />
      <ControlKey
        icon="grid"
        label={t('common.tabs.Keypad')}
        disabled={!takesKeys(call)}
        onPress={behindPin(onKeypad)}
      />
      <SpeakerKey />
      <ControlKey
        icon={isHeld ? 'play' : 'pause'}
        label={t(isHeld ? 'calls.resume' : 'calls.hold')}
        isLit={isHeld}
        disabled={!isSteady(call)}
        onPress={() => hold(call.id, !isHeld)}
      />
      <RecordKey call={call} behindPin={behindPin} />
      <ControlKey
        icon="phone-forwarded"
        label={t('calls.transfer.title')}
        disabled={!isSteady(call)}
        onPress={behindPin(onTransfer)}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  // Room for captions of two lines, so that no key moves when one changes.
  controls: {
    minHeight: 210,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.gutter
  },
  edgeToEdge: { marginHorizontal: -space.gutter },
  ring: {
    padding: 4,
    borderWidth: 2,
    borderRadius: 12,
    borderColor: colors.ink
  },
  redRing: { borderColor: colors.negative },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.hangUp
  }
}));
