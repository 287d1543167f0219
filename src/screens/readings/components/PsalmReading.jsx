import { useTranslation } from 'react-i18next';
import PackNeeded from '../../../components/PackNeeded';
import Text from '../../../components/common/Text';
import Scripture from '../../../components/scripture/Scripture';
import { psalmFor } from '../../../rules/readings/dailyPsalms.js';
import { DEVOTIONAL_PACK } from '../../../stores/readings.js';
import FinishButton from './FinishButton';
import ListenButton from './ListenButton';

const PsalmReading = ({ date, part }) => {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="title" level={2}>
        {t(`readings.psalmFor.${part}`)}
      </Text>
      <ListenButton date={date} part={part} />
      <Scripture passage={psalmFor(date, part)} byVerse />
      <FinishButton habit={part} />
      <Text variant="small" tone="inkSoft" className="mt-4">
        {t('readings.withoutSpurgeon')}
      </Text>
      <PackNeeded id={DEVOTIONAL_PACK} />
    </>
  );
};

export default PsalmReading;
