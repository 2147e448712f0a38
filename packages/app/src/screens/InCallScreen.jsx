import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallParty } from './calls/CallParty';
import { CallTimer } from './calls/CallTimer';
import { ControlKey, HandsetKey } from '../components/Keys';
import { Column, Page } from '../components/Panes';
import { Body } from '../components/Typography';
import { useCalls } from '../store/calls';
import { space } from '../theme';

export const InCallScreen = ({ call }) => {
  const { t } = useTranslation();
  const mute = useCalls(state => state.mute);
  const hangup = useCalls(state => state.hangup);
  return (
    <Page>
      <View style={styles.top}>
        {call.answeredAt !== null && <CallTimer call={call} />}
      </View>
      <Column style={styles.column}>
        <CallParty call={call}>
          <Body role="status" color="inkMuted">
            {t(`calls.states.${call.state}`)}
          </Body>
        </CallParty>
        <View style={styles.controls}>
          <ControlKey
            icon="mic-off"
            label={t('calls.mute')}
            isOn={call.muted}
            onPress={() => mute(call.id, !call.muted)}
          />
        </View>
        <HandsetKey
          ends
          label={t('calls.end')}
          onPress={() => hangup(call.id)}
        />
      </Column>
    </Page>
  );
};

const styles = StyleSheet.create({
  top: { minHeight: 50, padding: space.near, alignItems: 'flex-end' },
  column: { flexGrow: 1, justifyContent: 'space-around' },
  controls: { flexDirection: 'row', justifyContent: 'center' }
});
