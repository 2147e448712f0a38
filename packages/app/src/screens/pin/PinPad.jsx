import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { ActionButton, IconButton } from '../../components/Controls';
import { BareInput } from '../../components/Fields';
import { DigitKey, KeyGrid } from '../../components/Keys';
import { Column } from '../../components/Panes';
import { Body, Glyph, Title } from '../../components/Typography';
import { useLooseKeys } from '../../components/useLooseKeys';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../rules/pinPolicy';
import { useNotices } from '../../store/notices';
import { BAR_TEXT_SCALE, space, themedStyles } from '../../theme';

/** With `length` it submits at the last digit, and without it on Continue. */
export const PinPad = ({
  title,
  hint,
  error,
  length,
  disabled = false,
  onSubmit,
  children
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const showFailure = useNotices(state => state.showFailure);
  const [pin, setPin] = useState('');
  const [isBusy, setBusy] = useState(false);
  const isBlocked = disabled || isBusy;

  const submit = async digits => {
    setBusy(true);
    await Promise.resolve(onSubmit(digits)).catch(showFailure);
    setPin('');
    setBusy(false);
  };

  const change = text => {
    if (isBlocked) return;
    const digits = text.replace(/\D/g, '').slice(0, length ?? MAX_PIN_LENGTH);
    setPin(digits);
    if (digits.length === length) submit(digits);
  };

  const canContinue = !isBlocked && !length && pin.length >= MIN_PIN_LENGTH;
  const append = digits => change(pin + digits);
  const erase = () => change(pin.slice(0, -1));
  useLooseKeys({
    onText: append,
    onErase: erase,
    onEnter: canContinue && (() => submit(pin))
  });

  const digitKey = digit => (
    <DigitKey key={digit} digit={digit} disabled={isBlocked} onPress={append} />
  );

  return (
    <Column centered style={styles.pad}>
      <View style={styles.head}>
        <Glyph name="lock" size={28} color="accent" />
        <Title centered>{title}</Title>
        <Body
          centered
          role={error ? 'alert' : undefined}
          color={error ? 'negative' : 'inkMuted'}
          style={styles.hint}
        >
          {error || hint}
        </Body>
      </View>
      <View style={styles.entry}>
        <BareInput
          secureTextEntry
          aria-label={t('pin.label')}
          aria-disabled={isBlocked && Platform.OS === 'web'}
          autoFocus={Platform.OS === 'web'}
          autoComplete="off"
          placeholder={'–'.repeat(length ?? MIN_PIN_LENGTH)}
          inputMode="none"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          value={pin}
          onChangeText={change}
          onSubmitEditing={() => canContinue && submit(pin)}
          style={styles.digits}
        />
      </View>
      <KeyGrid style={[styles.keys, disabled && styles.waiting]}>
        {[
          ...[...'123456789'].map(digitKey),
          <View key="blank" style={styles.corner} />,
          digitKey('0'),
          <IconButton
            key="erase"
            icon="delete"
            label={t('keypad.erase')}
            onPress={erase}
            style={styles.corner}
          />
        ]}
      </KeyGrid>
      {!length && (
        <ActionButton
          label={t('pin.continue')}
          disabled={!canContinue}
          onPress={() => submit(pin)}
        />
      )}
      {children}
    </Column>
  );
};

const useStyles = themedStyles(colors => ({
  pad: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.near,
    paddingHorizontal: space.wide
  },
  head: {
    alignItems: 'center',
    gap: space.near,
    marginHorizontal: -space.gutter
  },
  // Room for two lines, so that an error does not move the keys.
  hint: { minHeight: 36, fontSize: 14 },
  entry: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  digits: { fontSize: 28, letterSpacing: 12, textAlign: 'center' },
  keys: { maxHeight: 270 },
  waiting: { opacity: 0.4 },
  corner: { flex: 1, width: 'auto', height: 'auto' }
}));
