import { Text, View } from 'react-native';
import { MOST_TEXT_SCALE } from '../../../constants/tokens.js';

/**
 * The number is also how a keyboard or a screen reader reaches the verse's menu. Beside
 * poetry it fills the `gutter`.
 */
const VerseNumber = ({
  verse,
  mark: { color, hasNote, isOpened },
  gutter,
  look,
  taps,
}) => {
  const { t, nameVerse, isRtl, smallType } = look;
  const label = [
    nameVerse(verse.number),
    color && t(`bible.colors.${color}`),
    hasNote && t('bible.hasNote'),
  ];
  const tone = hasNote ? 'text-leaf' : 'text-inkSoft';

  const number = (
    <Text
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      aria-current={isOpened || undefined}
      onPress={() => taps.verse(verse)}
      className={`rounded font-uiBold web:static web:leading-snug ${isRtl ? 'text-right' : 'text-left'} ${isOpened ? 'bg-leaf text-onFill' : tone}`}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={(!isOpened && gutter) || smallType}
    >
      {`\u202f${verse.number}${hasNote ? '•' : ''}\u202f`}
    </Text>
  );

  // An opened verse's badge is only as wide as its digits.
  return isOpened && gutter ? (
    <View
      className={isRtl ? 'items-end' : 'items-start'}
      style={{ minWidth: gutter.minWidth }}
    >
      {number}
    </View>
  ) : (
    number
  );
};

export default VerseNumber;
