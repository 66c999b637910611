// Hermes has no plural rules, and on iOS it ignores a locale's digits.
// The tags here match the app's exactly. Any other would need Intl.Locale, which Hermes also lacks.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/ar.js";
import "@formatjs/intl-pluralrules/locale-data/ur.js";
import "@formatjs/intl-pluralrules/locale-data/hi.js";
import "@formatjs/intl-pluralrules/locale-data/bn.js";
import "@formatjs/intl-numberformat/polyfill-force.js";
import "@formatjs/intl-numberformat/locale-data/en-GB.js";
import "@formatjs/intl-numberformat/locale-data/ar-KW.js";
import "@formatjs/intl-numberformat/locale-data/ur.js";
import "@formatjs/intl-numberformat/locale-data/hi.js";
import "@formatjs/intl-numberformat/locale-data/bn.js";
