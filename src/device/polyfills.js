// What Hermes lacks and our libraries need. ESLint bans the rest from our own code.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder ??= TextDecoder;
