import { faSeedling } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import { useVersePassage } from '../../components/memory/useVersePassage.js';
import { ROUTES } from '../../constants/routes.js';
import { planLearning } from '../../rules/memory/learning.js';
import { splitWords } from '../../rules/memory/words.js';
import Finish from './components/Finish';
import LearnStep from './components/LearnStep';
import WithVerse from './components/WithVerse';

const Lesson = ({ verse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passage = useVersePassage(verse);
  const [steps] = useState(() =>
    planLearning(splitWords(verse.text), Math.random),
  );
  // `turn` tells a step apart from a second try at it.
  const [{ index, turn }, setPlace] = useState({ index: 0, turn: 0 });

  return index < steps.length ? (
    <LearnStep
      key={turn}
      verse={verse}
      steps={steps}
      index={index}
      onGoTo={next => setPlace({ index: next, turn: turn + 1 })}
    />
  ) : (
    <Finish
      icon={faSeedling}
      title={t('memory.learn.done', { passage })}
      text={t('memory.learn.doneText')}
    >
      <Button
        label={t('memory.reviewNow')}
        // Back to the review that sent the user here, or on to a new one.
        onPress={() =>
          navigation.popTo(ROUTES.review, { id: verse.id }, { merge: true })
        }
      />
    </Finish>
  );
};

const LearnVerse = ({ route }) => (
  <WithVerse id={route.params?.id} screen={Lesson} />
);

export default LearnVerse;
