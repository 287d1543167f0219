import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Segments from '../../components/common/Segments';
import { useRecords } from '../../context/useRecords.js';
import FastHistory from './components/FastHistory';
import FastPlans from './components/FastPlans';
import { useSortedFasts } from './components/useFastClock.js';

const VIEWS = ['plans', 'history'];

const Fasting = () => {
  const { t } = useTranslation();
  const fasts = useRecords('fasts');
  const { open, history } = useSortedFasts(fasts ?? []);
  const [view, setView] = useState(VIEWS[0]);

  return (
    <VaultGate title={t('fasting.title')}>
      <Screen
        column="list"
        scrolls={view === 'plans'}
        header={
          <View className="pb-2">
            <Header title={t('fasting.title')} />
            <Segments
              label={t('prayer.view')}
              options={VIEWS.map(value => ({
                value,
                label: t(`fasting.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
        }
      >
        {fasts && view === 'plans' && <FastPlans open={open} />}
        {fasts && view === 'history' && (
          <FastHistory fasts={history} onPlan={() => setView('plans')} />
        )}
      </Screen>
    </VaultGate>
  );
};

export default Fasting;
