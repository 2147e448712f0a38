import { StyleSheet, View } from 'react-native';

import { useCaller } from './useCaller';
import { Portrait } from '../../components/Portraits';
import { Body, Title } from '../../components/Typography';
import { space } from '../../theme';

export const CallParty = ({ call, portraitSize = 100, children }) => {
  const { name, title } = useCaller(call);
  return (
    <View style={styles.party}>
      {portraitSize > 0 && (
        <Portrait name={name} size={portraitSize} style={styles.portrait} />
      )}
      <Title centered weight="medium">
        {title}
      </Title>
      {name && call.remoteNumber ? (
        <Body centered style={styles.number}>
          {call.remoteNumber}
        </Body>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  party: { alignItems: 'center', gap: space.tight },
  portrait: { marginBottom: space.near },
  number: { fontSize: 20 }
});
