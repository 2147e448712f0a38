import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../components/textScale';
import { size, space } from '../../theme';

const MAX_ROWS = 3;

/**
 * The room above the number. `renderRows` is told how many rows fit, and they
 * take no room of their own, so the keys stay under the thumb.
 */
export const Shelf = ({ renderRows, children }) => {
  const rowHeight = size.row * Math.max(1, useTextScale());
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.shelf,
        { minHeight: rowHeight, maxHeight: rowHeight * MAX_ROWS }
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.rows]}>
        {renderRows(Math.max(1, Math.floor((height + 1) / rowHeight)))}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  shelf: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.near,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter
  },
  rows: { justifyContent: 'flex-end' }
});
