import './pluralRules';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';

import en from './en.json';
import ru from './ru.json';
import uzCyrl from './uz-Cyrl.json';
import uzLatn from './uz-Latn.json';

export const translations = { 'uz-Latn': uzLatn, 'uz-Cyrl': uzCyrl, ru, en };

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
