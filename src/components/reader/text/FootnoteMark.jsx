import { Text } from 'react-native';

const FootnoteMark = ({ letter, look, isHighlighted, onPress }) => {
  const { t } = look;

  return (
    <Text
      role="link"
      aria-label={t('bible.footnote', { letter })}
      onPress={onPress}
      className={`font-uiBold web:relative web:-top-1.5 web:py-2 web:leading-none ${isHighlighted ? 'text-inkSoft' : 'text-leaf'}`}
      style={look.smallType}
    >
      {`\u202f${letter}\u202f`}
    </Text>
  );
};

export default FootnoteMark;
