import { Text } from 'react-native';
import { MOST_TEXT_SCALE } from '../../../constants/tokens.js';

/** The number is also how a keyboard or a screen reader reaches the verse's menu. */
const VerseNumber = ({
  verse,
  mark: { color, hasNote, isOpened },
  look,
  taps,
}) => {
  const { t } = look;
  const label = [
    t('bible.verse', { number: verse.number }),
    color && t(`bible.colors.${color}`),
    hasNote && t('bible.hasNote'),
  ];
  const tone = hasNote ? 'text-leaf' : 'text-inkSoft';

  return (
    <Text
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      aria-current={isOpened || undefined}
      onPress={() => taps.verse(verse)}
      className={`rounded font-uiBold web:leading-snug ${isOpened ? 'bg-leaf text-onFill' : tone}`}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={look.smallType}
    >
      {`\u202f${verse.number}${hasNote ? '•' : ''}\u202f`}
    </Text>
  );
};

export default VerseNumber;
