import { faDove } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import { useApp } from '../../../context/AppContext';
import { useWalk } from '../../../context/useWalk.js';
import NoCards from './NoCards';
import SessionStep from './SessionStep';

const Session = ({ cards, choose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prayer } = useApp();
  const { walkOn } = useWalk('prayer');
  // A session is fixed once it has cards, though each Amen changes what is left.
  const [session, setSession] = useState(choose);
  if (session.length === 0 && choose().length > 0) {
    setSession(choose());
  }
  const [index, setIndex] = useState(0);
  const [prayedIds, setPrayedIds] = useState([]);

  if (index < session.length) {
    const { id } = session[index];
    const advance = () => setIndex(index + 1);
    const next = async ({ isPrayed }) => {
      if (isPrayed && !prayedIds.includes(id)) {
        await prayer.markPrayed(id);
        setPrayedIds([...prayedIds, id]);
      }
      if (index === session.length - 1 && (isPrayed || prayedIds.length > 0)) {
        await prayer.finishSession();
        walkOn(advance);
      } else {
        advance();
      }
    };
    return (
      <SessionStep
        key={id}
        card={cards.find(card => card.id === id) ?? session[index]}
        step={index + 1}
        steps={session.length}
        onNext={next}
        onBack={() => setIndex(index - 1)}
      />
    );
  }
  return (
    <Screen column="form" header={<Header closes title={t('prayer.guided')} />}>
      {session.length === 0 ? (
        <NoCards />
      ) : (
        <EmptyState
          icon={faDove}
          title={t('prayer.finishedTitle')}
          text={t('prayer.finished', { count: prayedIds.length })}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default Session;
