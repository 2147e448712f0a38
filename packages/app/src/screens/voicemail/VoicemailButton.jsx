import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/Controls';
import { Body, Glyph } from '../../components/Typography';
import { useCalls } from '../../store/calls';
import { useVoicemail } from '../../store/voicemail';
import { BAR_TEXT_SCALE, size, space } from '../../theme';

export const VoicemailButton = () => {
  const { t } = useTranslation();
  const { isOffered, isWaiting, newCount, number } = useVoicemail();
  const dial = useCalls(state => state.dial);
  if (!isOffered) return null;

  const color = isWaiting ? 'accent' : 'inkMuted';
  const waiting =
    newCount > 0
      ? t('voicemail.new', { count: newCount })
      : t('voicemail.waiting');
  return (
    <Touchable
      aria-label={isWaiting ? waiting : t('voicemail.title')}
      onPress={() => dial(number)}
      style={styles.button}
    >
      <Glyph name="voicemail" size={26} color={color} />
      {newCount > 0 && (
        <Body
          color={color}
          weight="bold"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {newCount}
        </Body>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: size.row,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight
  }
});
