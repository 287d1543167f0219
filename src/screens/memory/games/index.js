import {
  faLink,
  faMagnifyingGlass,
  faShuffle,
  faWind,
} from '@fortawesome/free-solid-svg-icons';
import { fadeOut } from '../../../rules/memory/choices.js';
import MatchReference from './MatchReference';
import VanishingWords from './VanishingWords';
import WordOrder from './WordOrder';
import WrongWord from './WrongWord';

// `Turn` plays one `{verse, words}` and calls `onSolved`. `expand` makes several
// turns of one verse.
export const GAMES = {
  wordOrder: { icon: faShuffle, Turn: WordOrder },
  vanishing: {
    icon: faWind,
    Turn: VanishingWords,
    verseCount: 1,
    expand: turn =>
      fadeOut(turn.words, 3, Math.random).map(blanks => ({ ...turn, blanks })),
  },
  matchReference: { icon: faLink, Turn: MatchReference },
  wrongWord: { icon: faMagnifyingGlass, Turn: WrongWord },
};
