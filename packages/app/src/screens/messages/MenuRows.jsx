import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/Rows';
import { Glyph } from '../../components/Typography';
import { space } from '../../theme';

/** A dialog's choices, each `{ icon, label, color?, onPress }` or false. */
export const MenuRows = ({ choices }) => (
  <View style={styles.rows}>
    {choices.filter(Boolean).map(({ icon, label, color = 'ink', onPress }) => (
      <ListRow
        key={label}
        aria-label={label}
        leading={<Glyph name={icon} color={color} />}
        title={label}
        titleProps={{ color, numberOfLines: 2 }}
        onPress={onPress}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.gutter, marginVertical: -space.near }
});
