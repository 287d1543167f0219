import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import FeatureCard from '../../components/common/FeatureCard';
import Header from '../../components/common/Header';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import Scripture from '../../components/scripture/Scripture';
import { useApp } from '../../context/AppContext';
import { useFormat } from '../../context/useFormat.js';
import { usePrefs } from '../../context/useRecords.js';
import WorshipSteps from './components/WorshipSteps';
import { useOrder } from './components/useOrder.js';

const WorshipSession = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { worship } = useApp();
  const saved = usePrefs('worshipPrefs');
  // The place is fixed on opening, so that another device at the table cannot move it.
  const [prefs, setPrefs] = useState(saved);
  if (saved && !prefs) {
    setPrefs(saved);
  }
  const query = useOrder(prefs);
  const order = query.data;
  const [isFinished, setIsFinished] = useState(false);

  if (order && !isFinished) {
    return (
      <WorshipSteps
        prefs={prefs}
        order={order}
        onChooseSong={ref =>
          setPrefs({
            ...prefs,
            pickedSong: ref,
            places: { ...prefs.places, [order.songbook]: ref },
          })
        }
        onFinish={() => worship.finish(order).then(() => setIsFinished(true))}
      />
    );
  }
  return (
    <Screen column="form" header={<Header closes title={t('worship.title')} />}>
      {order ? (
        <>
          <FeatureCard>
            <Scripture passage="NUM.6.24-NUM.6.26" onGrove />
          </FeatureCard>
          <EmptyState
            icon={faPeopleRoof}
            title={t('worship.finishedTitle')}
            text={t('worship.finishedText', {
              passage: format.ref(order.after.nextVerse),
            })}
          >
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        </>
      ) : (
        <Pending error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
};

export default WorshipSession;
