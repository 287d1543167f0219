import { useTranslation } from 'react-i18next';
import { usePortions } from '../../../context/usePlans.js';
import { describeDay } from '../../../rules/plans/describeReadings.js';
import { splitByChapter } from '../../../rules/plans/passages.js';
import { isWaiting } from '../../../rules/plans/portion.js';

const useStatusOf = habit => {
  const { t } = useTranslation();
  const portions = usePortions(habit);
  if (!portions?.some(({ total }) => total > 0)) {
    return undefined;
  }
  const [first, ...others] = portions.filter(isWaiting);
  if (!first) {
    return { detail: t('today.nothingDue'), isNothingDue: true };
  }
  const { refs, stepsRead } = first.day;
  const readings = describeDay(first.day, t);
  return {
    detail:
      others.length > 0
        ? t('plans.morePlans', { readings, count: others.length })
        : readings,
    progress: stepsRead && stepsRead / splitByChapter(refs).length,
  };
};

export const usePlanStatus = () => useStatusOf('plan');
export const useCreedStatus = () => useStatusOf('creed');
