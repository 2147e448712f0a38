import { numberFault } from '@jarang/shared/numbers.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Shelf } from './keypad/Shelf';
import { Suggestions } from './keypad/Suggestions';
import { useTypedNumber } from './keypad/useTypedNumber';
import { VoicemailButton } from './voicemail/VoicemailButton';
import { IconButton } from '../components/Controls';
import { BareInput } from '../components/Fields';
import { HandsetKey, PhoneKeys } from '../components/Keys';
import { Banner } from '../components/Notices';
import { Column } from '../components/Panes';
import { Caption } from '../components/Typography';
import { useAccount } from '../store/account';
import { useCalls } from '../store/calls';
import { useHistory } from '../store/history';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../theme';

const lastDialled = ({ records }) =>
  records.find(record => record.direction === 'out')?.remoteNumber ?? '';

export const KeypadScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dial = useCalls(state => state.dial);
  const prepare = useCalls(state => state.prepare);
  const previous = useHistory(lastDialled);
  const lineFault = useAccount(account => account.registrationReason);
  const isRegistered = useAccount(
    account => account.registrationState === 'registered'
  );
  const { number, replace, append, erase } = useTypedNumber({
    navigation,
    route,
    onEnter: () => submit()
  });
  const fault = number === '' ? null : numberFault(number);
  const canCall = isRegistered && !fault;
  const isDialling = canCall && number !== '';

  useEffect(() => {
    if (isDialling) prepare();
  }, [number, isDialling, prepare]);

  const call = async target => {
    if (await dial(target)) replace('');
  };
  const submit = () => {
    if (!canCall) return;
    // As on a desk phone, Call with no number brings the last one back.
    if (number === '') replace(previous);
    else call(number);
  };

  return (
    <Column centered style={styles.keypad}>
      <Shelf
        renderRows={count =>
          isDialling && (
            <Suggestions typed={number} count={count} onPick={call} />
          )
        }
      >
        {lineFault && <Banner text={t(`calls.lineFaults.${lineFault}`)} />}
        {fault && (
          <Caption role="alert" color="negative" centered>
            {t(`refusals.${fault}`)}
          </Caption>
        )}
      </Shelf>
      <View style={styles.numberRow}>
        <BareInput
          aria-label={t('keypad.number')}
          placeholder={t('keypad.number')}
          inputMode="none"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          autoCorrect={false}
          value={number}
          onChangeText={replace}
          // Or a held Enter would bring the last number back and dial it.
          blurOnSubmit
          onSubmitEditing={submit}
          style={[styles.number, number.length > 10 && styles.longNumber]}
        />
        <IconButton
          icon="delete"
          color="inkMuted"
          label={t('keypad.erase')}
          disabled={number === ''}
          onPress={erase}
          onLongPress={() => replace('')}
        />
      </View>
      <PhoneKeys onKey={append} onPlus={() => append('+')} />
      <View style={styles.callRow}>
        <View style={styles.beside}>
          <VoicemailButton />
        </View>
        <HandsetKey
          label={t('calls.call')}
          disabled={!canCall}
          onPress={submit}
        />
        <View style={styles.beside} />
      </View>
    </Column>
  );
};

const useStyles = themedStyles(colors => ({
  keypad: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.near,
    paddingVertical: space.near,
    paddingHorizontal: space.wide
  },
  numberRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  number: { marginLeft: size.touch, fontSize: 28, textAlign: 'center' },
  longNumber: { marginLeft: 0, fontSize: 20 },
  callRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  beside: { width: '33.3%', alignItems: 'center' }
}));
