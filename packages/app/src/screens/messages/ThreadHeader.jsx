import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThreadPortrait } from './Marks';
import { useNameOf, useThreadTitle } from './names';
import { IconButton, Touchable } from '../../components/Controls';
import { Dialog } from '../../components/Dialogs';
import { BackButton } from '../../components/Headers';
import { Body, Caption } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { numbersOfEmployee } from '../../rules/callerName';
import { useCalls } from '../../store/calls';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../../theme';
import { usePresenceWord } from '../directory/PresencePortrait';
import { useEmployee } from '../directory/useEmployee';

const Participants = ({ title, recipientIds, onClose }) => {
  const { t } = useTranslation();
  const names = recipientIds.map(useNameOf()).sort();
  return (
    <Dialog title={title} closeLabel={t('common.close')} onClose={onClose}>
      <Body style={useStyles().names}>
        {[t('messages.you'), ...names].join('\n')}
      </Body>
    </Dialog>
  );
};

/** Who the thread is with. A tap shows the colleague, or all of a group. */
export const ThreadHeader = ({ recipientIds, onBack }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isListing, setListing] = useState(false);
  const dial = useCalls(state => state.dial);
  const colleagueId = recipientIds.length === 1 ? recipientIds[0] : undefined;
  const colleague = useEmployee(colleagueId);
  const number = colleague && numbersOfEmployee(colleague)[0];
  const presence = usePresenceWord(colleagueId);
  const title = useThreadTitle(recipientIds);
  const headCount = t('messages.participants', {
    count: recipientIds.length + 1
  });
  const detail = colleagueId ? (presence ?? colleague?.position) : headCount;

  return (
    <View style={styles.bar}>
      {onBack && <BackButton onPress={onBack} />}
      <Touchable
        aria-label={spokenName(title, detail)}
        onPress={() =>
          colleague
            ? navigation.navigate('Employee', { id: colleagueId })
            : setListing(true)
        }
        style={styles.party}
      >
        <ThreadPortrait recipientIds={recipientIds} />
        <View style={styles.lines}>
          <Body
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Body>
          {detail ? (
            <Caption numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {detail}
            </Caption>
          ) : null}
        </View>
      </Touchable>
      {number ? (
        <IconButton
          icon="phone"
          color="positive"
          label={t('calls.call')}
          onPress={() => dial(number)}
        />
      ) : null}
      {isListing && (
        <Participants
          title={headCount}
          recipientIds={recipientIds}
          onClose={() => setListing(false)}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.near,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  party: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    paddingLeft: space.tight
  },
  lines: { flex: 1 },
  names: { lineHeight: 28 }
}));
