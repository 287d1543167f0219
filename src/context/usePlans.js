import { useMemo } from 'react';
import {
  habitOf,
  isRunning,
  monthsOf,
  withPortions,
} from '../rules/plans/portion.js';
import { useToday } from './useCalendar.js';
import { useRecord, useRecords } from './useRecords.js';

const usePortionsOf = plans => {
  const today = useToday();
  const planDays = useRecords('planDays', monthsOf(plans ?? []));
  return useMemo(
    () => plans && planDays && withPortions(plans, planDays, today),
    [plans, planDays, today],
  );
};

/** The running plans with today's portions; with `habit`, only those that feed it. */
export const usePortions = habit => {
  const today = useToday();
  const plans = useRecords('plans');
  return usePortionsOf(
    useMemo(
      () =>
        plans?.filter(
          plan => isRunning(plan, today) && (!habit || habitOf(plan) === habit),
        ),
      [plans, today, habit],
    ),
  );
};

/** One plan with today's portion: undefined while loading, null when there is none. */
export const usePortion = id => {
  const plan = useRecord('plans', id);
  const portions = usePortionsOf(useMemo(() => plan && [plan], [plan]));
  return portions && portions[0];
};
