import {createInstance} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Initialized synchronously, so headless tasks can translate without React. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // skipOnVariables keeps `{{…}}` and `$t(…)` inside message text literal.
  interpolation: {escapeValue: false, skipOnVariables: true},
});
