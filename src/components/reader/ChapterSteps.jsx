import { faArrowLeft, faArrowRight } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../common/Button';
import { useFormat } from '../../context/useFormat.js';
import { CHAPTERS } from '../../rules/bible/references.js';

const ChapterSteps = ({ chapter, onGo }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const step = (offset, icon, nameKey) => {
    const target = CHAPTERS[CHAPTERS.indexOf(chapter) + offset];
    const passage = target && format.ref(target);
    return target ? (
      <Button
        kind="secondary"
        compact
        icon={icon}
        label={passage}
        name={t(nameKey, { passage })}
        onPress={() => onGo(target)}
        className="shrink"
      />
    ) : (
      <View />
    );
  };

  return (
    <View className="mt-6 flex-row justify-between gap-2">
      {step(-1, faArrowLeft, 'bible.previousChapter')}
      {step(1, faArrowRight, 'bible.nextChapter')}
    </View>
  );
};

export default ChapterSteps;
