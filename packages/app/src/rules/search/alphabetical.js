import { remember } from './remember';
import { spellingOf, wordsOf } from './spelling';
import { repeat, sortedOrder } from '../slices';

/** Sorts by Latin spelling, so that Каримов stands beside Karimov. */
export function* alphabetical(items, textOf) {
  const spell = remember(part =>
    wordsOf(part).map(spellingOf).join(' ').normalize('NFD')
  );
  const texts = [];
  yield* repeat(items.length, at => {
    const parts = textOf(items[at]).split(' ');
    texts.push(parts.map(spell).join(' '));
  });
  return (yield* sortedOrder(texts)).map(at => items[at]);
}
