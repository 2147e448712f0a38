import { createFocusTrap } from 'focus-trap';
import { useEffect, useRef, useState } from 'react';

const STOPS = ':is([tabindex="0"], input):not(:disabled)';
const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

const refocus = element => element?.focus({ preventScroll: true });

/** Whether a field can take the focus without a keyboard covering the screen. */
export const hasRealKeys = () => !matchMedia('(pointer: coarse)').matches;

/** Gives the ref for a view that takes the focus and keeps it. */
export const useHeldFocus = () => {
  const [view, setView] = useState(null);
  useEffect(() => {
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
      refocus(last.current);
    }
  }, [isConcealed]);
  return ({ target }) => {
    last.current = target.matches(':focus-visible') ? target : null;
  };
};

const middleOf = element => {
  const { top, bottom } = element.getBoundingClientRect();
  return Math.round((top + bottom) / 2);
};

const moveAmongRows = event => {
  const { key, shiftKey, target, currentTarget: list } = event;
  const step = key === 'Tab' ? (shiftKey ? -1 : 1) : ARROW_STEPS[key];
  if (!step || (key !== 'Tab' && target.matches('input'))) return;
  const stops = [...list.querySelectorAll(STOPS)];
  if (step < 0) stops.reverse();
  const drawn = [...stops].sort((a, b) => step * (middleOf(a) - middleOf(b)));
  const ahead = drawn.slice(drawn.indexOf(target) + 1);
  const { top, bottom } = list.getBoundingClientRect();
  const next = ahead.find(stop =>
    key === 'Tab'
      ? middleOf(stop) > top && middleOf(stop) < bottom
      : middleOf(stop) !== middleOf(target)
  );
  if (next) {
    event.preventDefault();
    refocus(next);
    next.scrollIntoView({ block: 'nearest' });
  } else if (key === 'Tab') {
    // From the document's last row, the browser's own step leaves the list.
    refocus(stops.at(-1));
  }
};

/**
 * Tab visits the rows in view and then leaves the list, and the arrows go
 * through all of it. Recycled rows are in no order in the document.
 */
export const useRowKeys = (list, isDrawn) =>
  useEffect(() => {
    const scroller = list.current?.getScrollableNode();
    scroller?.addEventListener('keydown', moveAmongRows);
    return () => scroller?.removeEventListener('keydown', moveAmongRows);
  }, [list, isDrawn]);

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
