import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTranslator, translations } from '.';

const PLURAL_FORM = /_(one|few|many|other)$/;

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`)
  );

const placeholders = text => [...new Set(text.match(/{{.+?}}/g))].sort();
const english = new Map(flatten(translations.en));

describe.each(Object.keys(translations))('%s', language => {
  const entries = flatten(translations[language]);

  test('has every key, in every plural form of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const wanted = [...english.keys()].flatMap(key =>
      forms.map(form => key.replace(PLURAL_FORM, `_${form}`))
    );
    expect(entries.map(([key]) => key).sort()).toEqual(
      [...new Set(wanted)].sort()
    );
  });

  test('fills in the same values as English', () => {
    for (const [key, text] of entries.filter(
      ([key]) => !key.endsWith('_one')
    )) {
      const original = english.get(key.replace(PLURAL_FORM, '_other'));
      expect([key, placeholders(text)]).toEqual([key, placeholders(original)]);
    }
  });
});

test('Latin Uzbek has its own apostrophes and no Cyrillic', () => {
  const strays = flatten(translations['uz-Latn']).filter(([, text]) =>
    /['`‘’\p{Script=Cyrillic}]/u.test(text)
  );
  expect(strays).toEqual([]);
});

test('every key that the code names exists', () => {
  const source = path.join(__dirname, '..');
  const subjects = Object.keys(translations.en).join('|');
  const named = readdirSync(source, { recursive: true })
    .filter(file => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap(
      file =>
        readFileSync(path.join(source, file), 'utf8').match(
          new RegExp(`(?<=')(${subjects})\\.(?!vcf)[\\w.]+(?=')`, 'g')
        ) ?? []
    );
  expect(named.length).toBeGreaterThan(100);
  expect(
    named.filter(key => !english.has(key) && !english.has(`${key}_other`))
  ).toEqual([]);
});

test('Russian counts take their three forms', () => {
  const { t } = createTranslator('ru');
  expect(
    [1, 3, 5].map(count => t('pin.triesLeft', { count }).split(' ').at(-1))
  ).toEqual(['попытка.', 'попытки.', 'попыток.']);
});
