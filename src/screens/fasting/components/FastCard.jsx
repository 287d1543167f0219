import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/common/Chip';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import { ROUTES } from '../../../constants/routes.js';
import { useFormat } from '../../../context/useFormat.js';
import { describeLength } from '../../../rules/fasting/describeLength.js';
import { lengthOf } from '../../../rules/fasting/timeline.js';
import { FAST_ICONS } from './icons.js';
import { useDescribeMoment } from './useDescribeMoment.js';

const FastCard = ({ fast }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const describeMoment = useDescribeMoment();
  const { kind, phase, startsAt, endsAt, purpose } = fast;
  const status =
    phase === 'finished'
      ? `${format.moment(startsAt, 'withYear')} · ${describeLength(lengthOf(fast), t)}`
      : t(`fasting.phases.${phase}`, {
          when: describeMoment(phase === 'planned' ? startsAt : endsAt),
        });

  return (
    <ListCard
      leading={<IconDisc icon={FAST_ICONS[kind]} />}
      title={t(`fasting.kinds.${kind}`)}
      detail={[status, purpose].filter(Boolean).join('\n')}
      detailLines={3}
      trailing={
        phase === 'over' ? (
          <Chip tone="leaf" label={t('fasting.reflect')} />
        ) : undefined
      }
      onPress={() => navigation.navigate(ROUTES.fast, { id: fast.id })}
    />
  );
};

export default FastCard;
