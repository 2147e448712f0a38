import { StyleSheet } from 'react-native';

import { useCaller } from './useCaller';
import { PersonHead, Portrait } from '../../components/Portraits';
import { Body } from '../../components/Typography';
import { formatNumber } from '../../rules/formatNumber';

export const CallParty = ({ call, portraitSize = 100, children }) => {
  const { name, title } = useCaller(call);
  return (
    <PersonHead
      portrait={
        portraitSize > 0 && <Portrait name={name} size={portraitSize} />
      }
      title={title}
    >
      {name && call.remoteNumber ? (
        <Body centered style={styles.number}>
          {formatNumber(call.remoteNumber)}
        </Body>
      ) : null}
      {children}
    </PersonHead>
  );
};

const styles = StyleSheet.create({
  number: { fontSize: 20 }
});
