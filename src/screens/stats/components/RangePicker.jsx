import {
  faChevronLeft,
  faChevronRight,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import Segments from '../../../components/common/Segments';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import { shiftDay } from '../../../rules/days.js';
import { RANGE_STEPS } from '../../../rules/stats/ranges.js';

const NAMES = {
  week: ({ first, last }, format) =>
    `${format.day(first)} – ${format.day(last, 'withYear')}`,
  month: ({ first }, format) => format.day(first, 'month'),
  year: ({ first }) => first.slice(0, 4),
};

const RangePicker = ({ range: { kind, span, today }, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <Segments
        label={t('stats.range')}
        options={Object.keys(RANGE_STEPS).map(value => ({
          value,
          label: t(`stats.ranges.${value}`),
        }))}
        value={kind}
        onChange={next => onChange({ kind: next })}
      />
      {span && (
        <Card flush className="flex-row items-center p-1">
          <IconButton
            kind="well"
            icon={faChevronLeft}
            label={t('stats.earlier')}
            onPress={() => onChange({ kind, day: shiftDay(span.first, -1) })}
          />
          <Text
            variant="item"
            aria-live="polite"
            className="flex-1 text-center"
          >
            {NAMES[kind](span, format)}
          </Text>
          <IconButton
            kind="well"
            icon={faChevronRight}
            label={t('stats.later')}
            disabled={span.last >= today}
            onPress={() => onChange({ kind, day: shiftDay(span.last, 1) })}
          />
        </Card>
      )}
    </>
  );
};

export default RangePicker;
