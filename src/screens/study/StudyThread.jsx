import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { PERSONAS } from '../../constants/study.js';
import { useApp } from '../../context/AppContext';
import { useRecord } from '../../context/useRecords.js';
import { refExists } from '../../rules/bible/references.js';
import Composer from './components/Composer';
import Conversation from './components/Conversation';
import Opening from './components/Opening';

/** The saved thread `id`, or a new one with a `persona` and about a `passage`. */
const StudyThread = ({ route }) => {
  const { id, persona, passage } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { study } = useApp();
  const thread = useRecord('studyThreads', id);
  const unsaved = {
    persona: PERSONAS.includes(persona) ? persona : PERSONAS[0],
    passageRef: passage && refExists(passage) ? passage : null,
  };

  const ask = async question => {
    const saved = await study.ask(thread ? { id } : unsaved, question);
    navigation.setParams({ id: saved.id });
  };

  return (
    <Screen
      column="list"
      scrolls={!thread}
      pinsFooter
      header={
        <Header
          overline={t('study.title')}
          title={t(`study.personas.${(thread ?? unsaved).persona}.name`)}
        />
      }
      footer={
        <Composer
          key={id}
          threadId={id}
          isWaiting={thread === undefined || Boolean(thread?.question)}
          onAsk={ask}
        />
      }
    >
      {thread && <Conversation thread={thread} />}
      {thread === null && (
        <Opening
          {...unsaved}
          onChoose={chosen => navigation.setParams({ persona: chosen })}
          onAsk={ask}
        />
      )}
    </Screen>
  );
};

export default StudyThread;
