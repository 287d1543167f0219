import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { usePortions } from '../../context/usePlans.js';
import { useWalk } from '../../context/useWalk.js';
import { CREEDS_PACK } from '../../rules/creeds/readCreeds.js';
import { isWaiting } from '../../rules/plans/portion.js';

const destination = ({ habit, portions, isWalking, lacksCreeds }) => {
  const [first, ...others] = portions.filter(isWaiting);
  if (first && (isWalking || others.length === 0)) {
    const { plan, day, missed } = first;
    // Someone who is behind is first offered a way to catch up.
    return missed.length > 0
      ? [ROUTES.planDetail, { id: plan.id }]
      : [ROUTES.planReading, { id: plan.id, day: day.dayIndex + 1 }];
  }
  if (portions.length === 1) {
    return [ROUTES.planDetail, { id: portions[0].plan.id }];
  }
  if (habit === 'creed') {
    return [lacksCreeds ? ROUTES.confession : ROUTES.creeds];
  }
  return [isWalking ? ROUTES.newPlan : ROUTES.plans];
};

/** Where the plan and creed habits lead. It gives way to the day's work. */
const TodaysPlan = ({ route }) => {
  const { habit } = route.params;
  const navigation = useNavigation();
  const portions = usePortions(habit);
  const { isWalking } = useWalk(habit);
  const lacksCreeds = useStore(
    useApp().library,
    ({ installed, isUnpacking }) => !installed[CREEDS_PACK] && !isUnpacking,
  );

  useEffect(() => {
    if (portions) {
      navigation.replace(
        ...destination({ habit, portions, isWalking, lacksCreeds }),
      );
    }
  }, [navigation, habit, portions, isWalking, lacksCreeds]);

  return <Screen />;
};

export default TodaysPlan;
