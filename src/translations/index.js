import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Strings only ever reach Text, which shows markup as typed.
  interpolation: {escapeValue: false},
});

/** For words outside components, such as a notification's. */
export const t = i18next.t;
