import {
  faChevronLeft,
  faChevronRight,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/useFormat.js';
import { compareRefs } from '../../../rules/bible/references.js';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';

const VerseStepper = ({ verse, reading: { text, toOwn }, onStep }) => {
  const { t } = useTranslation();
  const format = useFormat();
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
    <>
      <Text variant="heading" level={2} className="flex-1">
        {format.ref(toOwn(verse))}
      </Text>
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
    </>
  );
};

export default VerseStepper;
