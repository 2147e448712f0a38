import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Body, Glyph } from '../../components/Typography';
import { formatDuration } from '../../rules/times';
import { BAR_TEXT_SCALE, space, themedStyles } from '../../theme';

export const ElapsedTime = ({ since }) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Body
      role="timer"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      color="onFill"
      style={useStyles().time}
    >
      {formatDuration(Math.max(0, Math.round((now - since) / 1000)))}
    </Body>
  );
};

export const CallTimer = ({ call }) => {
  const icon = call.direction === 'in' ? 'phone-incoming' : 'phone-outgoing';
  return (
    <View style={useStyles().pill}>
      <Glyph name={icon} size={16} color="onFill" />
      <ElapsedTime since={call.answeredAt} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    paddingHorizontal: 12,
    borderRadius: 15,
    backgroundColor: colors.positive
  },
  time: { fontVariant: ['tabular-nums'] }
}));
