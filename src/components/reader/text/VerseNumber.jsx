import { Text } from 'react-native';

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

  // A browser would break the line after a button, and leave the number behind.
  return (
    <Text className="web:whitespace-nowrap">
      <Text
        role="button"
        aria-label={label.filter(Boolean).join(', ')}
        aria-current={isOpened || undefined}
        onPress={() => taps.verse(verse)}
        className={`rounded font-uiBold web:leading-snug ${isOpened ? 'bg-leaf text-onFill' : tone}`}
        style={look.smallType}
      >
        {`\u202f${verse.number}${hasNote ? '•' : ''}\u202f`}
      </Text>
      {'\u202f'}
    </Text>
  );
};

export default VerseNumber;
