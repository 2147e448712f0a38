import { StyleSheet, View } from 'react-native';

import { Portrait } from '../../components/Portraits';
import { Glyph } from '../../components/Typography';
import { PresencePortrait } from '../directory/PresencePortrait';
import { useEmployee } from '../directory/useEmployee';

const GLYPHS = {
  sending: { name: 'clock', color: 'inkMuted' },
  sent: { name: 'check', color: 'inkMuted' },
  read: { name: 'check', color: 'accent' },
  failed: { name: 'alert-circle', color: 'negative' }
};

/** A clock, a tick, two ticks or a warning. Its row's name says it in words. */
export const DeliveryMark = ({ mark }) => (
  <View style={styles.mark}>
    <Glyph size={14} {...GLYPHS[mark]} />
    {mark === 'read' && (
      <Glyph size={14} {...GLYPHS.read} style={styles.secondTick} />
    )}
  </View>
);

export const ThreadPortrait = ({ recipientIds }) => {
  const [firstId] = recipientIds;
  const name = useEmployee(firstId)?.fullName;
  if (recipientIds.length > 1) return <Portrait icon="users" />;
  return <PresencePortrait employeeId={firstId} name={name} />;
};

const styles = StyleSheet.create({
  mark: { flexDirection: 'row' },
  secondTick: { marginLeft: -9 }
});
