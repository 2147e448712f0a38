import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../components/textScale';
import { size, space } from '../../theme';

const MAX_ROWS = 3;
const ROW_TEXT_HEIGHT = 38;

/**
 * The room above the number. `renderRows` is told how many rows fit, and they
 * take no room of their own, so the keys stay under the thumb.
 */
export const Shelf = ({ renderRows, children }) => {
  const rowHeight =
    size.row + ROW_TEXT_HEIGHT * Math.max(0, useTextScale() - 1);
  const [height, setHeight] = useState(rowHeight);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.shelf, { maxHeight: rowHeight * MAX_ROWS }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.rows]}>
        {renderRows(Math.floor((height + 1) / rowHeight))}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  shelf: {
    // Spare height comes here before it goes to the keys.
    flexGrow: 6,
    justifyContent: 'flex-end',
    gap: space.near,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter
  },
  rows: { justifyContent: 'flex-end' }
});
