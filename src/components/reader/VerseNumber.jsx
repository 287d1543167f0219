import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

/** The number is also how a keyboard or a screen reader reaches the verse's menu. */
const VerseNumber = ({ verse, marks, onSelect }) => {
  const { t } = useTranslation();
  const ref = `${marks.chapter}.${verse}`;
  const color = marks.colors.get(ref);
  const hasNote = marks.noted.has(ref);
  const label = [
    t('bible.verse', { number: verse }),
    color && t(`bible.colors.${color}`),
    hasNote && t('bible.hasNote'),
  ];

  return (
    <Text
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(ref)}
      className={`font-uiBold text-[12px] ${hasNote ? 'text-leaf' : 'text-inkSoft'}`}
    >
      {`${verse}${hasNote ? '•' : ''}\u00a0\u00a0`}
    </Text>
  );
};

export default VerseNumber;
