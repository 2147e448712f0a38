import { createFocusTrap } from 'focus-trap';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

export const refocus = element => element?.focus({ preventScroll: true });

/** Whether a field can take the focus without a keyboard covering the screen. */
export const hasRealKeys = () => !matchMedia('(pointer: coarse)').matches;

/** Gives the ref for a view that takes the focus and keeps it. */
export const useHeldFocus = () => {
  const [view, setView] = useState(null);
  // Lets go before a field of the next screen asks for the focus.
  useLayoutEffect(() => {
    if (!view) return;
    const trap = createFocusTrap(view, {
      initialFocus: (hasRealKeys() && view.querySelector('input')) || undefined,
      fallbackFocus: view,
      preventScroll: true,
      allowOutsideClick: true,
      escapeDeactivates: false,
      returnFocusOnDeactivate: false
    }).activate();
    return () => trap.deactivate();
  }, [view]);
  return setView;
};

/** On unmounting, gives the focus back to whatever had it before. */
export const useReturnedFocus = () => {
  const [opener] = useState(document.activeElement);
  // After the traps of this view have let go.
  useEffect(() => () => queueMicrotask(() => refocus(opener)), [opener]);
};

/** Gives `onFocus` for a view that gets its focus back when it is uncovered. */
export const useRememberedFocus = isConcealed => {
  const last = useRef(null);
  useEffect(() => {
    if (!isConcealed && document.activeElement === document.body) {
      // Of views uncovered together, the outermost knows best and goes last.
      const element = last.current;
      queueMicrotask(() => refocus(element));
    }
  }, [isConcealed]);
  return ({ target }) => {
    last.current = target.matches(':focus-visible') ? target : null;
  };
};

/**
 * Gives the ref for the text of a drop-down's chosen option. The library leaves
 * its menu unnamed and the focus on the backdrop.
 */
export const useMenuFocus = menuName => {
  const text = useRef(null);
  useReturnedFocus();
  useEffect(() => {
    text.current.closest('[aria-modal]').ariaLabel = menuName;
    text.current.closest('button').focus();
  }, [menuName]);
  return text;
};

/** react-native-web lets Space press buttons only, not ticks or tabs. */
export const spaceKeyProps = (role, onPress) =>
  role !== 'button' && {
    onKeyDown: event => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    }
  };
