import {
  faChevronLeft,
  faChevronRight,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEADER_TEXT_SCALE } from '../../../constants/tokens.js';
import { useFormat } from '../../../context/useFormat.js';
import { useLayout } from '../../../context/useLayout.js';
import { compareRefs } from '../../../rules/bible/references.js';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';

// The longest word of a book's name. With less room, the buttons go under the title.
const NAME_WIDTH = 180;

const VerseStepper = ({
  verse,
  reading: { text, toOwn },
  trailing,
  onStep,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useLayout();
  const refs = text?.verses.map(({ ref }) => ref) ?? [];

  const step = (target, icon, labelKey) => (
    <IconButton
      kind="bare"
      icon={icon}
      label={t(labelKey)}
      disabled={!target}
      onPress={() => onStep(target)}
    />
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end pb-1 pl-5 pr-3">
      <Text
        variant="heading"
        level={2}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        className="flex-1"
        style={{
          minWidth: NAME_WIDTH * Math.min(fontScale, HEADER_TEXT_SCALE),
        }}
      >
        {format.ref(toOwn(verse))}
      </Text>
      <View className="flex-row">
        {step(
          refs.findLast(ref => compareRefs(ref, verse) < 0),
          faChevronLeft,
          'bible.study.previousVerse',
        )}
        {step(
          refs.find(ref => compareRefs(ref, verse) > 0),
          faChevronRight,
          'bible.study.nextVerse',
        )}
        {trailing}
      </View>
    </View>
  );
};

export default VerseStepper;
