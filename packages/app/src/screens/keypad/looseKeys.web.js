const isTaken = ({ target }) =>
  target.closest?.('input, textarea, [role="dialog"]');

/**
 * Hears what is typed or pasted while no field has the focus, and gives the
 * function that stops listening.
 */
export const onLooseKeys = ({ onText, onErase, onEnter }) => {
  const stop = new AbortController();
  const listen = (type, listener) =>
    document.addEventListener(type, listener, {
      capture: true,
      signal: stop.signal
    });
  // Enter belongs to a button that was reached with Tab, but not to one that
  // has the focus only because it was clicked.
  let isTabbing = false;

  const actionFor = ({ key, ctrlKey, metaKey, altKey }) => {
    // Some layouts type # with AltGr, which Windows reports as Ctrl and Alt.
    if (metaKey || (ctrlKey && !altKey)) return null;
    if (/^[\d+*#]$/.test(key)) return () => onText(key);
    if (key === 'Backspace') return onErase;
    return key === 'Enter' && !isTabbing ? onEnter : null;
  };

  const take = (event, action) => {
    if (!action || isTaken(event)) return;
    isTabbing = false;
    event.preventDefault();
    event.stopPropagation();
    action();
  };

  listen('pointerdown', () => (isTabbing = false));
  listen('keydown', event => {
    if (event.key === 'Tab') isTabbing = true;
    // A held Enter would bring the last number back and then dial it.
    if (!(event.repeat && event.key === 'Enter')) take(event, actionFor(event));
  });
  listen('paste', event =>
    take(event, () => onText(event.clipboardData.getData('text')))
  );
  return () => stop.abort();
};
