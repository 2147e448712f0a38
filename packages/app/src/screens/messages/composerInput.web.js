/**
 * A textarea grows only when told to. With a mouse there are real keys too:
 * Enter sends, and Shift+Enter starts a new line.
 */
export const composerInputProps = ({ text, style, onSend }) => ({
  rows: text.split('\n').length,
  style: [style, { fieldSizing: 'content' }],
  onKeyPress: event => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onSend();
  }
});
