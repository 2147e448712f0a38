import { repeat, sortedOrder } from '../slices';

function* collectKeys(rowCount, addKeysOf) {
  const ids = new Map();
  const distinct = [];
  const counts = [];
  const uses = [];
  const rowEnds = new Int32Array(rowCount);
  const add = key => {
    let id = ids.get(key);
    if (id === undefined) {
      ids.set(key, (id = distinct.push(key) - 1));
      counts.push(0);
    }
    counts[id]++;
    uses.push(id);
  };
  yield* repeat(rowCount, row => {
    addKeysOf(row, add);
    rowEnds[row] = uses.length;
  });
  return { distinct, counts, uses, rowEnds };
}

/**
 * Sorts the keys that `addKeysOf(row, add)` gives, and lays out their rows in
 * the same order: key k is in `rows[starts[k]..starts[k + 1])`. So the keys with
 * one prefix form a span, `{ from, to }`, and their rows lie side by side.
 */
export function* buildKeyIndex(items, addKeysOf) {
  const { distinct, counts, uses, rowEnds } = yield* collectKeys(
    items.length,
    addKeysOf
  );
  const order = yield* sortedOrder(distinct);
  const keys = new Array(order.length);
  const starts = new Int32Array(order.length + 1);
  const free = new Int32Array(order.length);
  yield* repeat(order.length, key => {
    const id = order[key];
    keys[key] = distinct[id];
    free[id] = starts[key];
    starts[key + 1] = starts[key] + counts[id];
  });

  const rows = new Int32Array(uses.length);
  yield* repeat(items.length, row => {
    for (let at = row && rowEnds[row - 1], end = rowEnds[row]; at < end; at++) {
      rows[free[uses[at]]++] = row;
    }
  });
  return { items, keys, starts, rows, marks: new Uint8Array(items.length) };
}

export const countRows = ({ starts }, spans) =>
  spans.reduce((sum, { from, to }) => sum + starts[to] - starts[from], 0);

/** The items in the spans, each once, in the spans' order. */
export const pickItems = (index, spans) => {
  if (spans.length === 0) return [];
  const { items, starts, rows } = index;
  const isPicked = index.marks.fill(0);
  const picked = new Array(Math.min(items.length, countRows(index, spans)));
  let count = 0;
  for (const { from, to } of spans) {
    for (let at = starts[from], end = starts[to]; at < end; at++) {
      const row = rows[at];
      if (isPicked[row]) continue;
      isPicked[row] = 1;
      picked[count++] = items[row];
    }
  }
  picked.length = count;
  return picked;
};
