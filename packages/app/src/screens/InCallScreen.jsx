import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CallControls } from './calls/CallControls';
import { CallStatus, RecordingBanner } from './calls/CallNotices';
import { CallParty } from './calls/CallParty';
import { CallTimer } from './calls/CallTimer';
import { SecondCall } from './calls/SecondCall';
import { ToneKeypad } from './calls/ToneKeypad';
import { TransferSheet } from './calls/TransferSheet';
import { ActionButton, IconButton } from '../components/Controls';
import { HandsetKey } from '../components/Keys';
import { Column, Page } from '../components/Panes';
import { useBackKey } from '../components/goingBack';
import { takesKeys } from '../rules/callScreen';
import { useCalls } from '../store/calls';
import { useLock } from '../store/lock';
import { BAR_TEXT_SCALE, size, space } from '../theme';

/** The portrait gives way first, so that the controls stay in view. */
const usePortraitSize = hasSecondCall => {
  const room = useWindowDimensions().height - (hasSecondCall ? 130 : 0);
  if (room >= 720) return 100;
  return room >= 640 ? 64 : 0;
};

export const InCallScreen = ({ call, other }) => {
  const { t } = useTranslation();
  const hangup = useCalls(state => state.hangup);
  const leave = useCalls(state => state.leaveScreen);
  const isLocked = useLock(state => state.isLocked);
  const portraitSize = usePortraitSize(Boolean(other));
  const [chosenPanel, setPanel] = useState(null);
  const panel = isLocked ? null : chosenPanel;
  const showsKeypad = panel === 'keypad' && takesKeys(call);

  const closePanel = () => setPanel(null);
  // The PIN lock lies under this screen.
  const behindPin = action => (isLocked ? leave : action);
  useBackKey(leave);

  return (
    <Page avoidsKeyboard={false}>
      <View style={styles.top}>
        <IconButton
          icon="chevron-down"
          label={t('calls.leave')}
          onPress={leave}
        />
        {call.answeredAt !== null && <CallTimer call={call} />}
      </View>
      <Column style={styles.column}>
        {other && (
          <SecondCall call={call} other={other} behindPin={behindPin} />
        )}
        <RecordingBanner call={call} />
        <View style={styles.party}>
          <CallParty call={call} portraitSize={showsKeypad ? 0 : portraitSize}>
            <CallStatus call={call} />
          </CallParty>
        </View>
        {showsKeypad ? (
          <ToneKeypad call={call} onClose={closePanel} />
        ) : (
          <CallControls
            call={call}
            behindPin={behindPin}
            onKeypad={() => setPanel('keypad')}
            onTransfer={() => setPanel('transfer')}
          />
        )}
      </Column>
      <View style={styles.bottom}>
        <View style={styles.side} />
        <HandsetKey
          ends
          label={t('calls.end')}
          onPress={() => hangup(call.id)}
        />
        <View style={styles.side}>
          {showsKeypad && (
            <ActionButton
              kind="plain"
              label={t('common.hide')}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              onPress={closePanel}
            />
          )}
        </View>
      </View>
      {panel === 'transfer' && (
        <TransferSheet call={call} other={other} onClose={closePanel} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.near,
    paddingVertical: space.tight
  },
  column: { flexGrow: 1, paddingVertical: 0, gap: space.near },
  party: { flexGrow: 1, justifyContent: 'center' },
  bottom: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.near,
    paddingBottom: space.gutter
  },
  side: { flex: 1 }
});
