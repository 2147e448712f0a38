import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';

import { KeyboardClearPane } from './KeyboardClearPane';

test('a pane under a header gives up just the part that the keyboard covers', async () => {
  const [top, height, keyboardTop] = [90, 620, 400];
  View.prototype.measure.mockImplementation(tell =>
    tell(0, 0, 640, height, 380, top)
  );
  await render(
    <KeyboardClearPane>
      <View testID="composer" />
    </KeyboardClearPane>
  );
  const avoider = screen.getByTestId('composer').parent;
  const layout = { x: 0, y: 0, width: 640, height };
  for (const view of [avoider.parent, avoider]) {
    await fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout } });
  }

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {
        endCoordinates: { screenY: keyboardTop }
      }
    )
  );
  expect(avoider).toHaveStyle({ paddingBottom: top + height - keyboardTop });
});
