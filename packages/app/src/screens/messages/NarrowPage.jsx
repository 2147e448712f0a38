import { StyleSheet, View } from 'react-native';

import { Page } from '../../components/Panes';

/** A Page for a list without details, which a tablet must not stretch. */
export const NarrowPage = ({ children }) => (
  <Page>
    <View style={styles.column}>{children}</View>
  </Page>
);

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' }
});
