import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Notices';
import { Body, Caption, Glyph } from '../../components/Typography';
import { qualityFault, shownState } from '../../rules/callScreen';
import { isAudible } from '../../rules/recordingPolicy';
import { useIsRecording } from '../../store/recorder';
import { space } from '../../theme';

const INTERRUPTIONS = ['held', 'heldByRemote', 'reconnecting'];
const FAULT_ICONS = { weak: 'bar-chart', silent: 'volume-x' };

/** The call's state, and a quiet word on its quality when that is poor. */
export const CallStatus = ({ call }) => {
  const { t } = useTranslation();
  const state = shownState(call);
  const fault = qualityFault(call);
  return (
    <>
      <Body
        role="status"
        aria-live="polite"
        centered
        color={INTERRUPTIONS.includes(state) ? 'caution' : 'inkMuted'}
      >
        {t(`calls.states.${state}`)}
      </Body>
      {fault && (
        <View style={styles.fault}>
          <Glyph name={FAULT_ICONS[fault]} size={16} color="caution" />
          <Caption
            role="status"
            aria-live="polite"
            color="caution"
            style={styles.faultWords}
          >
            {t(`calls.quality.${fault}`)}
          </Caption>
        </View>
      )}
    </>
  );
};

export const RecordingBanner = ({ call }) => {
  const { t } = useTranslation();
  if (!useIsRecording(call)) return null;
  return isAudible(call) ? (
    <Banner icon="disc" tone="negative" text={t('recordings.announcement')} />
  ) : (
    <Banner icon="pause-circle" tone="inkMuted" text={t('recordings.paused')} />
  );
};

const styles = StyleSheet.create({
  faultWords: { flexShrink: 1 },
  fault: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight
  }
});
