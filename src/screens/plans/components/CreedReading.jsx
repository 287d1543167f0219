import { useState } from 'react';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import AnswersButton from '../../../components/creeds/AnswersButton';
import CreedUnits from '../../../components/creeds/CreedUnits';
import CreedsPending from '../../../components/creeds/CreedsPending';
import { useCreed } from '../../../components/creeds/useCreeds.js';
import { useLayout } from '../../../context/useLayout.js';
import { parseUnitRef } from '../../../rules/creeds/unitRefs.js';

const CreedReading = ({ plan, day, finish }) => {
  const { isShort } = useLayout();
  const query = useCreed(parseUnitRef(day.refs[0]).creedId);
  const [hidesAnswers, setHidesAnswers] = useState(false);
  const creed = query.data;

  return (
    <Screen
      column="reading"
      scrolls={!creed}
      header={
        <Header title={plan.title}>
          {creed?.kind === 'catechism' && (
            <AnswersButton isHiding={hidesAnswers} onChange={setHidesAnswers} />
          )}
        </Header>
      }
      footer={creed && !isShort && finish}
    >
      {creed ? (
        <CreedUnits
          units={creed.units.filter(unit => day.refs.includes(unit.ref))}
          hidesAnswers={hidesAnswers}
          ListFooterComponent={isShort ? finish : null}
        />
      ) : (
        <CreedsPending query={query} />
      )}
    </Screen>
  );
};

export default CreedReading;
