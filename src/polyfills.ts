// Hermes has no Intl.PluralRules, which i18next uses to select plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
