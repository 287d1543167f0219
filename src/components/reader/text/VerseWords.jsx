import { Text } from 'react-native';
import FootnoteMark from './FootnoteMark';

const HIGHLIGHTS = {
  gold: 'bg-gold',
  green: 'bg-green',
  blue: 'bg-blue',
  rose: 'bg-rose',
  violet: 'bg-violet',
};
// The margin takes back what the padding adds, so a highlight never moves a word.
const HUG = 'rounded web:-mx-0.5 web:box-decoration-clone web:px-0.5';
const UNDERLINE =
  'underline decoration-leaf decoration-dotted web:decoration-2 web:underline-offset-[6px]';

/** A verse's words within one block, or the words of a heading. */
const VerseWords = ({
  run: { verse, spans, lastNotes },
  mark: { color, isUnderlined, isDimmed },
  look,
  taps,
}) => {
  const footnote = (note, isHighlighted) =>
    look.footnotes && (
      <FootnoteMark
        key={note.letter}
        letter={note.letter}
        look={look}
        isHighlighted={isHighlighted}
        onPress={() => taps.footnote(note)}
      />
    );

  const words = spans.map((span, at) => {
    if (span.note) {
      return footnote(span, Boolean(color));
    }
    const isRed = span.red && look.redLetters && !color && !isDimmed;
    return span.supplied || isRed ? (
      <Text
        key={at}
        className={`${span.supplied ? 'font-bookItalic' : ''} ${isRed ? 'text-alarm' : ''}`}
      >
        {span.text}
      </Text>
    ) : (
      span.text
    );
  });
  const select = () => taps.verse(verse);
  const shade = isDimmed ? 'text-inkFaint' : '';

  return (
    <>
      {verse ? (
        <Text
          suppressHighlighting
          selectable={false}
          onPress={select}
          onLongPress={select}
          className={`${color ? `${HUG} ${HIGHLIGHTS[color]}` : shade} ${isUnderlined ? UNDERLINE : ''}`}
        >
          {words}
        </Text>
      ) : (
        words
      )}
      {lastNotes.map(span => footnote(span, false))}
    </>
  );
};

export default VerseWords;
