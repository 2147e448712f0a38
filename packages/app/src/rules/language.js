const languageOf = tag => {
  const [code, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (code === 'uz') return rest.includes('cyrl') ? 'uz-Cyrl' : 'uz-Latn';
  return code === 'ru' || code === 'en' ? code : null;
};

/** The first of the device's locales that Jarang speaks, or else English. */
export const defaultLanguage = tags =>
  tags.map(languageOf).find(Boolean) ?? 'en';

// Each in its own words, so that it can be found from any other.
export const LANGUAGE_CHOICES = [
  { value: 'uz-Latn', label: 'Oʻzbekcha' },
  { value: 'uz-Cyrl', label: 'Ўзбекча' },
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' }
];
