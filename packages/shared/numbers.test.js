import fc from 'fast-check';

import { MAX_NUMBER_LENGTH, numberFault, stripNumber } from './numbers.js';

const SEEDED = { seed: 998, numRuns: 500 };
const oneOf = characters => fc.constantFrom(...characters);

const decoration = fc.string({
  unit: oneOf(
    ' \t\r\n().-\u00a0\u00ad\u061c\u2009\u200b\u200e\u2011\u2013\u2014\u202a\u202c\u202f\u2066\u2069\u2212\ufeff\uff0d'
  ),
  maxLength: 3
});

test('a pasted number dials as a typed one', () => {
  expect(stripNumber('\u202a+998 (71) 000-00-01\u202c\n')).toBe(
    '+998710000001'
  );
});

test('decoration anywhere in a number changes nothing', () => {
  const keys = fc.array(fc.tuple(oneOf('0123456789+*#'), decoration), {
    minLength: 1,
    maxLength: MAX_NUMBER_LENGTH
  });
  fc.assert(
    fc.property(decoration, keys, (lead, pairs) => {
      const number = stripNumber(lead + pairs.flat().join(''));
      expect(number).toBe(pairs.map(([key]) => key).join(''));
      expect(numberFault(number)).toBeNull();
    }),
    SEEDED
  );
});

test('a letter or separator is refused, never dropped to dial another number', () => {
  const digits = fc.stringMatching(/^\d{1,9}$/);
  fc.assert(
    fc.property(digits, oneOf('xOдʻ,;/@:%<"'), digits, (...parts) => {
      expect(numberFault(stripNumber(parts.join(' ')))).toBe('number_invalid');
    }),
    SEEDED
  );
});
