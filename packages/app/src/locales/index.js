import './pluralRules';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import merge from 'lodash/merge';

import en from './en';
import ru from './ru';
import uzCyrl from './uz-Cyrl';
import uzLatn from './uz-Latn';

// A language is a file for each subject, and any of them may add to `refusals`.
export const translations = mapValues(
  { 'uz-Latn': uzLatn, 'uz-Cyrl': uzCyrl, ru, en },
  subjects => merge({}, ...subjects)
);

export const createTranslator = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    showSupportNotice: false,
    resources: mapValues(translations, translation => ({ translation })),
    // React draws text as text.
    interpolation: { escapeValue: false }
  });
  return i18n;
};
