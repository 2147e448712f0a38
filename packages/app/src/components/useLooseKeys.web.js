import { useEffect, useEffectEvent } from 'react';

import { useIsConcealed } from './Layers';

const isTaken = ({ target }) =>
  target.closest?.('input, textarea, [role="dialog"]');

const listenFor = handlers => {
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
    const { onText, onErase, onEnter } = handlers();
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
    take(event, () => handlers().onText(event.clipboardData.getData('text')))
  );
  return () => stop.abort();
};

/**
 * Calls `{ onText, onErase?, onEnter? }` for what is typed or pasted while no
 * field has the focus.
 */
export const useLooseKeys = handlers => {
  const isConcealed = useIsConcealed();
  const latest = useEffectEvent(() => handlers);
  useEffect(() => {
    if (!isConcealed) return listenFor(() => latest());
  }, [isConcealed]);
};
