import memoize from 'lodash/memoize';

import { spellingOf, wordsOf } from './spelling';
import { repeat, sortedOrder } from '../slices';

/** Sorts by Latin spelling, so that Каримов stands beside Karimov. */
export function* alphabetical(items, textOf) {
  const spell = memoize(part =>
    wordsOf(part).map(spellingOf).join(' ').normalize('NFD')
  );
  const texts = [];
  yield* repeat(items.length, at => {
    const parts = textOf(items[at]).split(' ');
    texts.push(parts.map(part => spell(part)).join(' '));
  });
  return (yield* sortedOrder(texts)).map(at => items[at]);
}
