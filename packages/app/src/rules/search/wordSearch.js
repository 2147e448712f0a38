import { createIntersection } from './intersection';
import { buildKeyIndex, pickItems } from './keyIndex';
import { createKeyTree, descend, spansOf } from './keyTree';
import { remember } from './remember';
import { isCyrillic, spellingOf, wordsOf } from './spelling';
import { findVariants } from './variants';

// A key is its field, its spelling, a space and its script: "Nkarimov c".
const NAME = 'N';
const DETAIL = 'D';
const ENDINGS = [' c', ' l'];
// Any variant of a name comes before a patronymic, department or position.
const DETAIL_COST = 20;
const MAX_WORDS = 12;

const PATRONYMIC = /(vich|vna|вич|вна)$/i;
const HYPHENS = /[-\u2010-\u2015]/g;

const endingOf = word => ENDINGS[isCyrillic(word) ? 0 : 1];

/** Oq-oltin is also written as one word. */
const storedWordsOf = text => {
  const words = wordsOf(text);
  const joined = text.replace(HYPHENS, '');
  if (joined === text) return words;
  return [...words, ...wordsOf(joined).filter(word => !words.includes(word))];
};

const keyMaker = field =>
  remember(text =>
    storedWordsOf(text).map(word => field + spellingOf(word) + endingOf(word))
  );

const indexWords = (items, describe) => {
  const nameKeys = keyMaker(NAME);
  const detailKeys = keyMaker(DETAIL);
  const laterNameKeys = remember(part =>
    (PATRONYMIC.test(part) ? detailKeys : nameKeys)(part)
  );
  return buildKeyIndex(items, (row, add) => {
    const { name, details, extensions } = describe(items[row]);
    name.split(' ').forEach((part, at) => {
      (at === 0 ? nameKeys : laterNameKeys)(part).forEach(add);
    });
    details.forEach(detail => detailKeys(detail).forEach(add));
    extensions.forEach(extension =>
      add(NAME + extension + endingOf(extension))
    );
  });
};

/**
 * Spans with a `rank`, best first: the fewest rules, then a whole word in the
 * typed script, a whole word in the other, and a word's start.
 */
const rankSpans = (paths, ending) => {
  const spans = [];
  const add = (from, to, rank) => from < to && spans.push({ from, to, rank });
  paths.forEach(({ node, cost }) => {
    const whole = descend(node, ' ');
    for (const script of whole ? ENDINGS : []) {
      const { from, to } = descend(node, script) ?? {};
      add(from, to, cost * 3 + (script === ending ? 0 : 1));
    }
    add(whole ? whole.to : node.from, node.to, cost * 3 + 2);
  });
  return spans.sort((a, b) => a.rank - b.rank);
};

/** Finds items by the starts of their words, in any order and spelling. */
export function* buildWordSearch(items, describe) {
  const index = yield* indexWords(items, describe);
  const tree = createKeyTree(index.keys);
  const intersect = createIntersection(index);
  const rootsWith = detailCost =>
    [
      { node: descend(tree, NAME), cost: 0 },
      { node: descend(tree, DETAIL), cost: detailCost }
    ].filter(root => root.node);
  const letterRoots = rootsWith(DETAIL_COST);
  // Department 12 comes before the extensions that only start with 12.
  const digitRoots = rootsWith(0);

  const spansFor = word => {
    const roots = word[0] <= '9' ? digitRoots : letterRoots;
    return rankSpans(findVariants(roots, spellingOf(word)), endingOf(word));
  };
  // A first letter has the longest list of all, and there are few letters.
  const byInitial = remember(letter => pickItems(index, spansFor(letter)));
  // A keystroke changes only one of the words.
  let last = { words: [], wanted: [] };

  const findAll = words => {
    const wanted = words.map((word, at) =>
      word === last.words[at] ? last.wanted[at] : spansFor(word)
    );
    last = { words, wanted };
    if (wanted.length === 1) return pickItems(index, wanted[0]);
    return wanted.every(spans => spans.length > 0) ? intersect(wanted) : [];
  };

  return {
    byExtension: digits => pickItems(index, spansOf(tree, NAME + digits)),

    byWords: query => {
      const words = wordsOf(query).slice(0, MAX_WORDS);
      if (words.length === 0) return items;
      if (query.length === 1) return byInitial(words[0].toLowerCase());
      let found = findAll(words);
      // Abdul Aziz and Abdul-Aziz may be stored as one word.
      for (let at = 1; at < words.length && found.length === 0; at++) {
        const joined = [...words];
        joined.splice(at - 1, 2, words[at - 1] + words[at]);
        found = findAll(joined);
      }
      return found;
    }
  };
}
