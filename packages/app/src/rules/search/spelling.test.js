import fc from 'fast-check';

import { spellingOf, wordsOf } from './spelling';
import { createDirectorySearch } from '../directorySearch';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

// Uzbek Latin, Uzbek Cyrillic, a Russian keyboard, Russian, and a passport.
const letters = table =>
  fc.constantFrom(...table.split(/\s+/).map(row => row.split('/')));
const consonant = letters(`b/б/б/б/b d/д/д/д/d gʻ/ғ/г/г/g h/ҳ/х/х/kh j/ж/ж/дж/dj
  l/л/л/л/l m/м/м/м/m q/қ/к/к/k r/р/р/р/r sh/ш/ш/ш/sh ch/ч/ч/ч/ch x/х/х/х/kh`);
const vowel = letters('a/а/а/а/a i/и/и/и/i o/о/о/а/a u/у/у/у/u oʻ/ў/у/у/u');

/** One invented word in each of the five spellings. */
const spellings = fc
  .array(fc.tuple(consonant, vowel), { minLength: 1, maxLength: 5 })
  .map(syllables =>
    [0, 1, 2, 3, 4].map(way =>
      syllables
        .flat()
        .map(letter => letter[way])
        .join('')
    )
  );
const way = fc.nat(4);
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string());

const keyOf = text => wordsOf(text).map(spellingOf).join(' ');

const searchAmong = async (names, query) => {
  const blank = { department: '', position: '', extension: '', phones: [] };
  const { search } = await createDirectorySearch(
    names.map(fullName => ({ ...blank, fullName }))
  );
  return search(query).map(found => found.fullName);
};

test('script, case and the kind of apostrophe leave a key unchanged', () => {
  fc.assert(
    fc.property(
      spellings,
      fc.constantFrom(..."'`‘’ʼ´"),
      ([latin, cyrillic], apostrophe) => {
        const key = keyOf(latin);
        expect(keyOf(cyrillic)).toBe(key);
        expect(keyOf(cyrillic.toUpperCase().normalize('NFD'))).toBe(key);
        expect(keyOf(latin.replaceAll('ʻ', apostrophe))).toBe(key);
        expect(keyOf(key)).toBe(key);
      }
    )
  );
});

test('each spelling and the Uzbek one find each other', () =>
  fc.assert(
    fc.asyncProperty(spellings, way, async (word, other) => {
      expect(await searchAmong([word[0]], word[other])).toHaveLength(1);
      expect(await searchAmong([word[other]], word[0])).toHaveLength(1);
    })
  ));

test('half-typed words find a person once, in either order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(spellings, { minLength: 2, maxLength: 30 }),
      fc.integer({ min: 1, max: 8 }),
      fc.integer({ min: 1, max: 8 }),
      async ([family, given, ...others], familyCut, givenCut) => {
        const stored = `${family[1]} ${given[1]}`;
        const found = await searchAmong(
          [...others.map(other => other[0]), stored],
          `${given[0].slice(0, givenCut)} ${family[0].slice(0, familyCut)}`
        );
        expect(found.filter(name => name === stored)).toHaveLength(1);
      }
    )
  ));

test('any text at all can be stored, and finds itself', () =>
  fc.assert(
    fc.asyncProperty(anyText, anyText, async (text, other) => {
      const name = `Ali ${text}`;
      expect(await searchAmong([other, name], name)).toContain(name);
    })
  ));
