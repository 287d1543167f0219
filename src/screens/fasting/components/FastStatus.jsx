import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import Text from '../../../components/common/Text';
import { describeLength } from '../../../rules/fasting/describeLength.js';
import { lengthOf } from '../../../rules/fasting/timeline.js';
import FastTimer from './FastTimer';
import { FAST_ICONS } from './icons.js';
import { useDescribeMoment } from './useDescribeMoment.js';

const FastStatus = ({ fast }) => {
  const { t } = useTranslation();
  const describeMoment = useDescribeMoment();
  const length = describeLength(lengthOf(fast), t);

  return (
    <Card large className="items-center gap-3">
      {fast.phase === 'running' ? (
        <FastTimer fast={fast} />
      ) : (
        <IconDisc icon={FAST_ICONS[fast.kind]} size={96} />
      )}
      <Text variant="heading" level={2} className="text-center">
        {t(`fasting.headlines.${fast.phase}`, { length })}
      </Text>
      <Text variant="small" tone="inkSoft" className="text-center">
        {t('fasting.span', {
          from: describeMoment(fast.startsAt),
          to: describeMoment(fast.endedAt ?? fast.endsAt),
        })}
      </Text>
    </Card>
  );
};

export default FastStatus;
