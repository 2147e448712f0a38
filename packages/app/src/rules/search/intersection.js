import { countRows } from './keyIndex';

/**
 * Makes the function that gives the items which are in every word's spans, by
 * the sum of their ranks. Each typed word takes a stored word of its own, so
 * "Karimov K" does not find every Karimov.
 */
export const createIntersection = index => {
  const scores = new Uint16Array(index.items.length);
  const taken = new Uint8Array(index.rows.length);

  const matchSpan = ({ from, to, rank }, word, byScore) => {
    const { items, starts, rows, marks: wordsMatched } = index;
    for (let at = starts[from], end = starts[to]; at < end; at++) {
      if (wordsMatched[rows[at]] !== word || taken[at]) continue;
      const row = rows[at];
      taken[at] = 1;
      wordsMatched[row] = word + 1;
      scores[row] = word === 0 ? rank : scores[row] + rank;
      if (byScore) (byScore[scores[row]] ??= []).push(items[row]);
    }
  };

  return wanted => {
    index.marks.fill(0);
    taken.fill(0);
    const byScore = [];
    // The rarest word chooses first, since the others fit more places.
    [...wanted]
      .sort((a, b) => countRows(index, a) - countRows(index, b))
      .forEach((spans, word) => {
        const found = word === wanted.length - 1 && byScore;
        spans.forEach(span => matchSpan(span, word, found));
      });
    return [].concat(...Object.values(byScore));
  };
};
