import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ElapsedTime } from './CallTimer';
import { useCaller } from './useCaller';
import { Touchable } from '../../components/Controls';
import { Body, Glyph } from '../../components/Typography';
import { shownState } from '../../rules/callScreen';
import { useIsRecording } from '../../store/recorder';
import { size, space, themedStyles } from '../../theme';

/** Leads back to a call whose screen the user has left. */
export const ReturnBar = ({ call, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title } = useCaller(call);
  const isRecording = useIsRecording(call);
  const state = shownState(call);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.area}>
      <Touchable
        aria-label={`${t('calls.return')}, ${title}`}
        onPress={onPress}
        style={styles.bar}
      >
        <Glyph name="phone" size={18} color="onFill" />
        <Body
          numberOfLines={1}
          weight="medium"
          color="onFill"
          style={styles.name}
        >
          {title}
        </Body>
        {call.muted && <Glyph name="mic-off" size={18} color="onFill" />}
        {isRecording && <Glyph name="disc" size={18} color="onFill" />}
        {state === 'active' ? (
          <ElapsedTime since={call.answeredAt} />
        ) : (
          <Body numberOfLines={1} color="onFill" style={styles.state}>
            {t(`calls.states.${state}`)}
          </Body>
        )}
      </Touchable>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  area: { backgroundColor: colors.page },
  bar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.positive
  },
  name: { flex: 1 },
  state: { maxWidth: '55%' }
}));
