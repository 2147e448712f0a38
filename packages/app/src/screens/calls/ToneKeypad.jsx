import { useState } from 'react';
import { View } from 'react-native';

import { PhoneKeys } from '../../components/Keys';
import { Body } from '../../components/Typography';
import { useBackKey } from '../../components/goingBack';
import { useLooseKeys } from '../../components/useLooseKeys';
import { useCalls } from '../../store/calls';
import { BAR_TEXT_SCALE, space, themedStyles } from '../../theme';

const SHOWN_TONES = 16;

/** Sends keys down the call, for menus and conference codes. */
export const ToneKeypad = ({ call, onClose }) => {
  const styles = useStyles();
  const sendDtmf = useCalls(state => state.sendDtmf);
  const [sent, setSent] = useState('');
  const send = text => {
    const tones = text.replace(/[^\d*#]/g, '');
    sendDtmf(call.id, tones);
    setSent(earlier => (earlier + tones).slice(-SHOWN_TONES));
  };
  useBackKey(onClose);
  useLooseKeys({ onText: send });

  return (
    <View style={styles.keypad}>
      <View style={styles.line}>
        <Body
          centered
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          numberOfLines={1}
          style={styles.sent}
        >
          {sent}
        </Body>
      </View>
      <PhoneKeys onKey={send} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  keypad: { flexGrow: 1, maxHeight: 350, paddingHorizontal: space.gutter },
  line: { minHeight: 36, borderBottomWidth: 1, borderColor: colors.divider },
  sent: { fontSize: 24 }
}));
