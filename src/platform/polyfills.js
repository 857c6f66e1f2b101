// Globals that Hermes lacks. `index.js` imports this module before any other.

// `TextDecoder` (UTF-8 only), for backups, EXIF and USD layers.
import '@bacons/text-decoder/install';
// `Intl.PluralRules`, for i18next.
import 'intl-pluralrules';
// `crypto.getRandomValues`, for uuid.
import 'react-native-get-random-values';
