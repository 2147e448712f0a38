import { hasRealKeys } from '../../components/focus';

/**
 * A textarea grows only when told to. With a mouse there are real keys too:
 * Enter sends, and Shift+Enter starts a new line.
 */
export const composerInputProps = ({ text, style, onSend }) => ({
  autoFocus: hasRealKeys(),
  rows: text.split('\n').length,
  style: [style, { fieldSizing: 'content' }],
  onKeyPress: event => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    if (!hasRealKeys()) return;
    event.preventDefault();
    onSend();
  }
});
