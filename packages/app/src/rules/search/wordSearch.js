import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';

import { buildKeyIndex } from './keyIndex';
import { isCyrillic, spellingOf, wordsOf } from './spelling';
import { findVariants } from './variants';

// A key is its field, its spelling, a space and its script: "Nkarimov c".
const NAME = 'N';
const DETAIL = 'D';
// Any variant of a name comes before a department or position.
const DETAIL_COST = 20;
const MAX_WORDS = 12;

const HYPHENS = /[-\u2010-\u2015]/g;

const endingOf = word => (isCyrillic(word) ? ' c' : ' l');

/** Oq-oltin is also written as one word. */
const storedWordsOf = text => {
  const words = wordsOf(text);
  const joined = text.replace(HYPHENS, '');
  if (joined === text) return words;
  return [...words, ...wordsOf(joined).filter(word => !words.includes(word))];
};

const keyMaker = field =>
  memoize(text =>
    storedWordsOf(text).map(word => field + spellingOf(word) + endingOf(word))
  );

const indexWords = (items, describe) => {
  const nameKeys = keyMaker(NAME);
  const detailKeys = keyMaker(DETAIL);
  return buildKeyIndex(items.length, row => {
    const { name, details, extensions } = describe(items[row]);
    return [].concat(
      ...name.split(' ').map(part => nameKeys(part)),
      ...details.map(detail => detailKeys(detail)),
      extensions.map(extension => NAME + extension + endingOf(extension))
    );
  });
};

/**
 * Spans with a `rank` from 1, best first: the fewest rules, then a whole word
 * in the typed script, a whole word in the other, and a word's start.
 */
const rankSpans = (index, spans, ending) => {
  const ranked = [];
  const add = (span, rank) =>
    span && ranked.push({ from: span.from, to: span.to, rank });
  for (const span of spans) {
    const whole = index.narrow(span, ' ');
    add(whole && index.narrow(span, ending), span.cost * 3 + 1);
    add(whole, span.cost * 3 + 2);
    add(span, span.cost * 3 + 3);
  }
  return ranked.sort((a, b) => a.rank - b.rank);
};

/**
 * The sum of each typed word's best rank in a row, or 0 if one is missing. Each
 * takes a word of its own, so "Karimov K" does not find every Karimov.
 */
const scoreRow = ({ rowStarts, rowKeys }, row, rankTables, taken) => {
  const end = rowStarts[row + 1];
  let score = 0;
  for (let word = 0; word < rankTables.length; word++) {
    const ranks = rankTables[word];
    let best = 0;
    for (let at = rowStarts[row]; at < end; at++) {
      const rank = ranks[rowKeys[at]];
      if (!rank || (best && best <= rank)) continue;
      if (word > 0 && taken.lastIndexOf(at, word - 1) >= 0) continue;
      best = rank;
      taken[word] = at;
    }
    if (!best) return 0;
    score += best;
  }
  return score;
};

/** Finds items by the starts of their words, in any order and spelling. */
export function* buildWordSearch(items, describe) {
  const index = yield* indexWords(items, describe);
  const roots = [
    ...index.spansOf(NAME),
    ...index.spansOf(DETAIL).map(span => ({ ...span, cost: DETAIL_COST }))
  ];
  const spareTables = [];

  const spansFor = word =>
    rankSpans(
      index,
      findVariants(index, roots, spellingOf(word)),
      endingOf(word)
    );

  const rankTable = (spans, word) => {
    const ranks = (spareTables[word] ??= new Uint8ClampedArray(
      index.keys.length
    )).fill(0);
    for (let at = spans.length - 1; at >= 0; at--) {
      ranks.fill(spans[at].rank, spans[at].from, spans[at].to);
    }
    return ranks;
  };

  const findAll = words => {
    if (words.length === 1) return index.pick(spansFor(words[0]), items);
    // The longest word chooses first, since a shorter one fits more places.
    const wanted = words
      .slice(0, MAX_WORDS)
      .sort((a, b) => b.length - a.length)
      .map(spansFor);
    const rankTables = wanted.map(rankTable);
    const taken = [];
    const byScore = [];
    for (const row of index.pick(minBy(wanted, index.countRows))) {
      const score = scoreRow(index, row, rankTables, taken);
      if (score) (byScore[score] ??= []).push(items[row]);
    }
    return [].concat(...Object.values(byScore));
  };

  return {
    byExtension: digits => index.pick(index.spansOf(NAME + digits), items),

    byWords: query => {
      const words = wordsOf(query);
      if (words.length === 0) return items;
      let found = findAll(words);
      // Abdul Aziz and Abdul-Aziz may be stored as one word.
      const gaps = Math.min(words.length, MAX_WORDS) - 1;
      for (let at = 0; at < gaps && found.length === 0; at++) {
        const joined = [...words];
        joined.splice(at, 2, words[at] + words[at + 1]);
        found = findAll(joined);
      }
      return found;
    }
  };
}
