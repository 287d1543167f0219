import { faCalendarCheck, faListUl } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import AnswersButton from '../../components/creeds/AnswersButton';
import CreedUnits from '../../components/creeds/CreedUnits';
import CreedsPending from '../../components/creeds/CreedsPending';
import { useCreed } from '../../components/creeds/useCreeds.js';
import { unitRef } from '../../rules/creeds/unitRefs.js';
import ContentsSheet from './components/ContentsSheet';
import CreedPlanSheet from './components/CreedPlanSheet';

const Creed = ({ route: { params } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCreed(params.id);
  const [sheet, setSheet] = useState(null);
  const [hidesAnswers, setHidesAnswers] = useState(false);
  const [jumps, setJumps] = useState(0);
  const creed = query.data;

  if (!creed) {
    return (
      <Screen column="list" header={<Header title={t('creeds.title')} />}>
        <CreedsPending query={query} />
      </Screen>
    );
  }

  const { id, title, year, noun, units } = creed;
  const first = units.findIndex(
    unit => unit.ref === unitRef(id, noun, params.number),
  );
  const jump = number => {
    navigation.setParams({ number });
    setJumps(jumps + 1);
  };

  return (
    <Screen
      column="reading"
      scrolls={false}
      header={
        <Header title={title}>
          {creed.kind === 'catechism' && (
            <AnswersButton isHiding={hidesAnswers} onChange={setHidesAnswers} />
          )}
          {units.length > 1 && (
            <IconButton
              icon={faListUl}
              label={t('creeds.contents')}
              onPress={() => setSheet('contents')}
            />
          )}
        </Header>
      }
    >
      <CreedUnits
        key={`${first} ${jumps}`}
        units={units}
        hidesAnswers={hidesAnswers}
        opensAt={first}
        ListHeaderComponent={
          <View className="mb-3 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="small" tone="inkSoft">
              {year} · {t(`creeds.counts.${noun}`, { count: units.length })}
            </Text>
            <Button
              compact
              icon={faCalendarCheck}
              label={t('creeds.readDaily')}
              onPress={() => setSheet('plan')}
            />
          </View>
        }
      />
      {sheet === 'contents' && (
        <ContentsSheet
          units={units}
          onChoose={jump}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'plan' && (
        <CreedPlanSheet creed={creed} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};

export default Creed;
