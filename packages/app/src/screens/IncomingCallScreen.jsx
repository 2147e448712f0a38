import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallParty } from './calls/CallParty';
import { MicrophoneBanner } from './calls/MicrophoneBanner';
import { OtherCall } from './calls/OtherCall';
import { IconButton } from '../components/Controls';
import { HandsetKey } from '../components/Keys';
import { Column, Page } from '../components/Panes';
import { Body, Caption } from '../components/Typography';
import { useBackKey } from '../components/goingBack';
import { useCalls } from '../store/calls';
import { size, space } from '../theme';
import { useCaller } from './calls/useCaller';
import { postOf } from './directory/postOf';

/** `current` is the call that the user is in already, if any. */
export const IncomingCallScreen = ({ call, current }) => {
  const { t } = useTranslation();
  const answer = useCalls(state => state.answer);
  const hangup = useCalls(state => state.hangup);
  const { employee } = useCaller(call);
  const post = employee && postOf(employee);
  // Back must not close the screens that are hidden under this one.
  useBackKey(noop);
  return (
    <Page>
      <Column style={styles.column}>
        {current && (
          <OtherCall call={current}>
            <IconButton
              icon="phone-off"
              color="negative"
              label={t('calls.end')}
              onPress={() => hangup(current.id)}
            />
          </OtherCall>
        )}
        <View style={styles.party}>
          <CallParty call={call} portraitSize={current ? 64 : 100}>
            {post ? (
              <Body centered numberOfLines={3}>
                {post}
              </Body>
            ) : null}
            <Body role="alert" color="inkMuted">
              {t('calls.states.incoming')}
            </Body>
            {current?.state === 'active' && (
              <Caption centered>{t('calls.waitingHint')}</Caption>
            )}
          </CallParty>
        </View>
        <MicrophoneBanner />
      </Column>
      <View style={styles.keys}>
        <HandsetKey
          ends
          captioned
          label={t('calls.decline')}
          onPress={() => hangup(call.id)}
        />
        <HandsetKey
          captioned
          label={t('calls.accept')}
          onPress={() => answer(call.id)}
        />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  party: { flexGrow: 1, justifyContent: 'center' },
  keys: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: space.near,
    paddingBottom: space.wide
  }
});
