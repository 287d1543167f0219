import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { useFormat } from '../../../context/useFormat.js';
import { useRecord } from '../../../context/useRecords.js';
import { rhythmOf } from '../../../rules/prayer/rotation.js';

const CardFacts = ({ card: { listId, weekdays, prayedAt, prayedCount } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useRecord('prayerLists', listId);
  const rhythm = rhythmOf(weekdays);

  return (
    <RowGroup>
      {list && <Row label={t('prayer.list')} value={list.name} />}
      <Row
        label={t('prayer.howOften')}
        value={
          rhythm === 'weekdays'
            ? weekdays
                .map(day => format.weekday(day, 'shortWeekday'))
                .join(', ')
            : t(`prayer.rhythms.${rhythm}`)
        }
      />
      <Row
        label={t('prayer.lastPrayed')}
        detail={prayedCount > 0 && t('prayer.times', { count: prayedCount })}
        value={
          prayedAt ? format.moment(prayedAt, 'withYear') : t('prayer.notYet')
        }
      />
    </RowGroup>
  );
};

export default CardFacts;
