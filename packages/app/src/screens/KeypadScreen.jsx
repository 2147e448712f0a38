import { numberFault, stripNumber } from '@jarang/shared/numbers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../components/Controls';
import { BareInput } from '../components/Fields';
import { HandsetKey, PhoneKeys } from '../components/Keys';
import { Banner } from '../components/Notices';
import { Column } from '../components/Panes';
import { Caption } from '../components/Typography';
import { useAccount } from '../store/account';
import { useCalls } from '../store/calls';
import { useHistory } from '../store/history';
import { size, space, themedStyles } from '../theme';

const lastDialled = ({ records }) =>
  records.find(record => record.direction === 'out')?.remoteNumber ?? '';

export const KeypadScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [number, setNumber] = useState('');
  const dial = useCalls(state => state.dial);
  const previous = useHistory(lastDialled);
  const lineFault = useAccount(account => account.registrationReason);
  const isRegistered = useAccount(
    account => account.registrationState === 'registered'
  );
  const fault = number === '' ? null : numberFault(number);
  const canCall = isRegistered && !fault;

  const append = key => setNumber(typed => typed + key);
  const call = async () => {
    // As on a desk phone, Call with no number brings the last one back.
    if (number === '') setNumber(previous);
    else if (await dial(number)) setNumber('');
  };

  return (
    <Column centered style={styles.keypad}>
      {lineFault && <Banner text={t(`calls.lineFaults.${lineFault}`)} />}
      <View style={styles.numberRow}>
        <BareInput
          aria-label={t('keypad.number')}
          placeholder={t('keypad.number')}
          inputMode="none"
          autoCorrect={false}
          value={number}
          onChangeText={text => setNumber(stripNumber(text))}
          onSubmitEditing={() => canCall && call()}
          style={[styles.number, number.length > 10 && styles.longNumber]}
        />
        <IconButton
          icon="delete"
          color="inkMuted"
          label={t('keypad.erase')}
          disabled={number === ''}
          onPress={() => setNumber(typed => typed.slice(0, -1))}
          onLongPress={() => setNumber('')}
        />
      </View>
      {fault && (
        <Caption role="alert" color="negative" centered>
          {t(`refusals.${fault}`)}
        </Caption>
      )}
      <PhoneKeys onKey={append} onPlus={() => append('+')} />
      <HandsetKey label={t('calls.call')} disabled={!canCall} onPress={call} />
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
  longNumber: { marginLeft: 0, fontSize: 20 }
}));
