import { StyleSheet } from 'react-native';

import { useCaller } from './useCaller';
import { PersonHead, Portrait } from '../../components/Portraits';
import { Body } from '../../components/Typography';
import { formatNumber } from '../../rules/formatNumber';
import { TITLE_TEXT_SCALE } from '../../theme';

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
        <Body
          centered
          style={styles.number}
          maxFontSizeMultiplier={TITLE_TEXT_SCALE}
        >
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
