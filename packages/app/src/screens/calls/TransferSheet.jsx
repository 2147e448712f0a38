import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCaller } from './useCaller';
import { ChipTabs } from '../../components/Choices';
import { ActionButton } from '../../components/Controls';
import { Sheet } from '../../components/Sheets';
import { Caption } from '../../components/Typography';
import { isSteady } from '../../rules/callScreen';
import { numbersOfEmployee } from '../../rules/callerName';
import { useCalls } from '../../store/calls';
import { BAR_TEXT_SCALE, space } from '../../theme';
import { EmployeePicker } from '../directory/EmployeePicker';

const MODES = ['blind', 'attended'];

const JoinButton = ({ other, onPress }) => {
  const { t } = useTranslation();
  return (
    <ActionButton
      kind="outlined"
      icon="git-merge"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      label={t('calls.transfer.join', { name: useCaller(other).title })}
      disabled={!isSteady(other)}
      onPress={onPress}
    />
  );
};

/** With two calls there is no line to consult on, but the two can be joined. */
export const TransferSheet = ({ call, other, onClose }) => {
  const { t } = useTranslation();
  const [mode, setMode] = useState('blind');
  const joinCalls = useCalls(state => state.joinCalls);
  const transfer = useCalls(state =>
    mode === 'blind' ? state.transferTo : state.consult
  );
  const pick = number => {
    onClose();
    transfer(call.id, number);
  };
  const join = () => {
    onClose();
    joinCalls(other.id, call.id);
  };
  return (
    <Sheet title={t('calls.transfer.title')} onClose={onClose}>
      <View style={styles.modes}>
        {other ? (
          <JoinButton other={other} onPress={join} />
        ) : (
          <ChipTabs
            value={mode}
            onChange={setMode}
            options={MODES.map(value => ({
              value,
              label: t(`calls.transfer.modes.${value}`)
            }))}
          />
        )}
        <Caption maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {t(`calls.transfer.hints.${mode}`)}
        </Caption>
      </View>
      <EmployeePicker
        inSheet
        onPick={employee => pick(numbersOfEmployee(employee)[0] ?? '')}
        onPickNumber={pick}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  modes: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.tight,
    gap: space.tight
  }
});
