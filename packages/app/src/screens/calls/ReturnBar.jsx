import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ElapsedTime } from './CallTimer';
import { useCaller } from './useCaller';
import { Touchable } from '../../components/Controls';
import { Body, Glyph } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { shownState } from '../../rules/callScreen';
import { useIsRecording } from '../../store/recorder';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../../theme';

/** Leads back to a call whose screen the user has left. */
export const ReturnBar = ({ call, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title } = useCaller(call);
  const isRecording = useIsRecording(call);
  const state = shownState(call);
  const word = state !== 'active' && t(`calls.states.${state}`);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.area}>
      {/* The timer takes a tap too, but stays out of the button's name. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={styles.bar}
      >
        <Touchable
          aria-label={spokenName(t('calls.return'), title, word)}
          onPress={onPress}
          style={styles.button}
        >
          <Glyph name="phone" size={18} color="onFill" />
          <Body
            numberOfLines={1}
            weight="medium"
            color="onFill"
            style={styles.name}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Body>
          {call.muted && <Glyph name="mic-off" size={18} color="onFill" />}
          {isRecording && <Glyph name="disc" size={18} color="onFill" />}
          {word && (
            <Body
              numberOfLines={1}
              color="onFill"
              style={styles.state}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {word}
            </Body>
          )}
        </Touchable>
        {!word && <ElapsedTime since={call.answeredAt} />}
      </Pressable>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  area: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.gutter,
    backgroundColor: colors.positive
  },
  button: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    paddingLeft: space.gutter,
    paddingRight: space.near
  },
  name: { flex: 1 },
  state: { maxWidth: '55%' }
}));
