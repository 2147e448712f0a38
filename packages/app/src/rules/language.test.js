import { defaultLanguage } from './language';

test.each([
  [['uz'], 'uz-Latn'],
  [['uz-Cyrl-UZ'], 'uz-Cyrl'],
  [['kk-KZ', 'ru-KZ'], 'ru'],
  [['de-DE'], 'en']
])('a device set to %j gets %s', (tags, language) => {
  expect(defaultLanguage(tags)).toBe(language);
});
