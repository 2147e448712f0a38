import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCaller } from './useCaller';
import { Portrait } from '../../components/Portraits';
import { Body, Caption } from '../../components/Typography';
import { shownState } from '../../rules/callScreen';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../../theme';

/** The call that is not in front, with `children` as its action. */
export const OtherCall = ({ call, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, title } = useCaller(call);
  return (
    <View role="group" aria-label={t('calls.other')} style={styles.strip}>
      <Portrait name={name} />
      <View style={styles.lines}>
        <Body numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {title}
        </Body>
        <Caption numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {t(`calls.states.${shownState(call)}`)}
        </Caption>
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  strip: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.near,
    paddingRight: space.tight,
    borderRadius: size.radius,
    backgroundColor: colors.panel
  },
  lines: { flex: 1, marginLeft: space.near }
}));
