import { faCheck } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { usePortion, usePortions } from '../../context/usePlans.js';
import { useWalk } from '../../context/useWalk.js';
import { habitOf, isWaiting } from '../../rules/plans/portion.js';
import BibleReading from './components/BibleReading';
import CreedReading from './components/CreedReading';
import PlanGone from './components/PlanGone';

/** One day of a plan. `day` is its number, counted from 1. */
const PlanReading = ({ route: { params } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { plans } = useApp();
  const portion = usePortion(params.id);
  const number = Number(params.day);
  const day = portion?.days.find(({ dayIndex }) => dayIndex === number - 1);
  const habit = portion ? habitOf(portion.plan) : 'plan';
  const { isWalking, walkOn } = useWalk(habit);
  const isAnotherWaiting = usePortions(habit)?.some(
    other => other.plan.id !== params.id && isWaiting(other),
  );
  const finishing = useMutation({
    mutationFn: () => plans.finishDay(params.id, day.dayIndex),
    onSuccess: () => {
      if (isWalking && isAnotherWaiting) {
        navigation.replace(ROUTES.todaysPlan, { habit });
      } else {
        walkOn(navigation.goBack);
      }
      toast.success(t('plans.reading.finished', { number }));
    },
    onError: toast.error,
  });

  if (!day?.refs.length) {
    return <PlanGone isLoading={portion === undefined} />;
  }
  const Reading = portion.plan.type === 'creed' ? CreedReading : BibleReading;

  return (
    <Reading
      key={day.id}
      plan={portion.plan}
      day={day}
      finish={
        <Button
          icon={faCheck}
          label={t('plans.reading.finish', { number })}
          busy={finishing.isPending}
          onPress={finishing.mutate}
        />
      }
    />
  );
};

export default PlanReading;
