import { repeat, sortedOrder } from '../slices';

/** The first place in `keys[from..to)` whose key is not below `text`. */
const lowerBound = (keys, text, from, to) => {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (keys[middle] < text) from = middle + 1;
    else to = middle;
  }
  return from;
};

function* collectKeys(rowCount, keysOf) {
  const ids = new Map();
  const found = [];
  const used = [];
  const rowStarts = new Int32Array(rowCount + 1);
  const add = key => {
    let id = ids.get(key);
    if (id === undefined) ids.set(key, (id = found.push(key) - 1));
    used.push(id);
  };
  yield* repeat(rowCount, row => {
    keysOf(row).forEach(add);
    rowStarts[row + 1] = used.length;
  });

  const order = yield* sortedOrder(found);
  const keys = new Array(order.length);
  const placeOf = new Int32Array(order.length);
  yield* repeat(order.length, place => {
    keys[place] = found[order[place]];
    placeOf[order[place]] = place;
  });
  const rowKeys = new Int32Array(used.length);
  yield* repeat(used.length, at => {
    rowKeys[at] = placeOf[used[at]];
  });
  return { keys, rowStarts, rowKeys };
}

function* listRowsByKey({ keys, rowStarts, rowKeys }) {
  const keyStarts = new Int32Array(keys.length + 1);
  yield* repeat(rowKeys.length, at => keyStarts[rowKeys[at] + 1]++);
  yield* repeat(keys.length, key => (keyStarts[key + 1] += keyStarts[key]));

  const free = keyStarts.slice();
  const keyRows = new Int32Array(rowKeys.length);
  yield* repeat(rowStarts.length - 1, row => {
    for (let at = rowStarts[row]; at < rowStarts[row + 1]; at++) {
      keyRows[free[rowKeys[at]]++] = row;
    }
  });
  return { keyStarts, keyRows };
}

/**
 * Sorts the rows' distinct keys, so that those with one prefix form a span,
 * `{ prefix, from, to }`. Flat arrays lead both ways: key k is in the rows
 * `keyRows[keyStarts[k]..keyStarts[k + 1])`, and row r has the keys
 * `rowKeys[rowStarts[r]..rowStarts[r + 1])`.
 */
export function* buildKeyIndex(rowCount, keysOf) {
  const byRow = yield* collectKeys(rowCount, keysOf);
  const byKey = yield* listRowsByKey(byRow);
  const { keys } = byRow;

  /** The part of a span that goes on with `letters`, or null. */
  const narrow = (span, letters) => {
    const prefix = span.prefix + letters;
    const from = lowerBound(keys, prefix, span.from, span.to);
    if (from === span.to || !keys[from].startsWith(prefix)) return null;
    const to = lowerBound(keys, `${prefix}\uffff`, from + 1, span.to);
    return { prefix, from, to, cost: 0 };
  };

  const spansOf = prefix => {
    const span = narrow({ prefix: '', from: 0, to: keys.length }, prefix);
    return span ? [span] : [];
  };

  const countRows = spans =>
    spans.reduce(
      (sum, { from, to }) => sum + byKey.keyStarts[to] - byKey.keyStarts[from],
      0
    );

  /** `valueAt[row]` for each row in the spans, once, in the spans' order. */
  const isTaken = new Uint8Array(rowCount);
  const pick = (spans, valueAt) => {
    const { keyStarts, keyRows } = byKey;
    const taken = isTaken.fill(0);
    const picked = new Array(Math.min(rowCount, countRows(spans)));
    let count = 0;
    for (const { from, to } of spans) {
      for (let at = keyStarts[from], end = keyStarts[to]; at < end; at++) {
        const row = keyRows[at];
        if (taken[row]) continue;
        taken[row] = 1;
        picked[count++] = valueAt ? valueAt[row] : row;
      }
    }
    picked.length = count;
    return picked;
  };

  return { ...byRow, narrow, spansOf, countRows, pick };
}
