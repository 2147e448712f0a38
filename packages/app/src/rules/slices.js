// Long work is written as a generator that yields wherever it may pause.

const SLICE_MS = 12;
const ITEMS_PER_STEP = 250;

// A browser stretches a chain of timers, to a second each in a hidden tab.
const nextTask = () =>
  globalThis.scheduler?.postTask(() => {}) ??
  new Promise(resolve => setTimeout(resolve));

/** Runs `work` a few milliseconds at a time, so that taps and calls get in. */
export const runInSlices = async work => {
  let pauseAt = performance.now() + SLICE_MS;
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    if (performance.now() >= pauseAt) {
      await nextTask();
      pauseAt = performance.now() + SLICE_MS;
    }
  }
};

export const runAtOnce = work => {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
};

/** Calls `step(0)` to `step(count - 1)`. */
export function* repeat(count, step) {
  const run = (from, to) => {
    for (let at = from; at < to; at++) step(at);
  };
  for (let from = 0; from < count; from += ITEMS_PER_STEP) {
    yield run(from, Math.min(count, from + ITEMS_PER_STEP));
  }
}

/** The places of `texts` in sorted order. Array's own sort cannot pause. */
export function* sortedOrder(texts, from = 0, to = texts.length) {
  if (to - from <= ITEMS_PER_STEP) {
    return Array.from({ length: to - from }, (_, at) => from + at).sort(
      (a, b) => (texts[a] === texts[b] ? a - b : texts[a] < texts[b] ? -1 : 1)
    );
  }
  const middle = (from + to) >>> 1;
  const left = yield* sortedOrder(texts, from, middle);
  const right = yield* sortedOrder(texts, middle, to);
  const merged = [];
  let l = 0;
  let r = 0;
  yield* repeat(to - from, () => {
    const isLeftNext =
      r === right.length ||
      (l < left.length && texts[left[l]] <= texts[right[r]]);
    merged.push(isLeftNext ? left[l++] : right[r++]);
  });
  return merged;
}
