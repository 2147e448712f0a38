import { useEffect } from 'react';

import { refocus } from './focus.web';

const STOPS = ':is([tabindex="0"], input):not(:disabled)';
const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

const middleOf = element => {
  const { top, bottom } = element.getBoundingClientRect();
  return Math.round((top + bottom) / 2);
};

const inDrawnOrder = (stops, step) =>
  [...stops].sort((a, b) => step * (middleOf(a) - middleOf(b)));

const stopsOf = (list, step) => {
  const stops = [...list.querySelectorAll(STOPS)];
  return step < 0 ? stops.reverse() : stops;
};

const isShownBy = list => {
  const { top, bottom } = list.getBoundingClientRect();
  return stop => middleOf(stop) > top && middleOf(stop) < bottom;
};

/** If this Tab leads into the list, moves it on to the nearest row in view. */
const enterRows = (list, { key, shiftKey, target }) => {
  if (key !== 'Tab' || list.contains(target)) return;
  const step = shiftKey ? -1 : 1;
  const { scrollTop } = list;
  const toEdge = () => {
    // The browser has already scrolled to the row of its own choice.
    list.scrollTop = scrollTop;
    refocus(inDrawnOrder(stopsOf(list, step), step).find(isShownBy(list)));
  };
  list.addEventListener('focusin', toEdge, {
    once: true,
    signal: AbortSignal.timeout(0)
  });
};

const moveAmongRows = event => {
  const { key, shiftKey, target, currentTarget: list } = event;
  const step = key === 'Tab' ? (shiftKey ? -1 : 1) : ARROW_STEPS[key];
  if (!step || (key !== 'Tab' && target.matches('input'))) return;
  const stops = stopsOf(list, step);
  const drawn = inDrawnOrder(stops, step);
  const ahead = drawn.slice(drawn.indexOf(target) + 1);
  const next = ahead.find(
    key === 'Tab'
      ? isShownBy(list)
      : stop => middleOf(stop) !== middleOf(target)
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
    if (!scroller) return;
    const stop = new AbortController();
    const { signal } = stop;
    scroller.addEventListener('keydown', moveAmongRows, { signal });
    addEventListener('keydown', event => enterRows(scroller, event), {
      signal,
      capture: true
    });
    return () => stop.abort();
  }, [list, isDrawn]);
