import { faCheck } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import { useToday } from '../../../context/useCalendar.js';
import { listDue } from '../../../rules/memory/scheduler.js';
import Finish from './Finish';
import NoVerses from './NoVerses';

const RoundEnd = ({ verses, onContinue }) => {
  const { t } = useTranslation();
  const count = listDue(verses, useToday()).length;

  return verses.length === 0 ? (
    <Screen column="form" header={<Header closes title={t('memory.review')} />}>
      <NoVerses />
    </Screen>
  ) : (
    <Finish
      icon={faCheck}
      title={t('memory.roundDone')}
      text={count > 0 ? t('memory.due', { count }) : t('memory.allReviewed')}
    >
      {count > 0 && (
        <Button label={t('memory.keepGoing')} onPress={onContinue} />
      )}
    </Finish>
  );
};

export default RoundEnd;
