import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import { usePortions } from '../../context/usePlans.js';
import { isWaiting } from '../../rules/plans/portion.js';

const destination = (habit, portions) => {
  const waiting = portions.filter(isWaiting);
  if (waiting.length === 1) {
    const [{ plan, day, missed }] = waiting;
    // Someone who is behind is first offered a way to catch up.
    return missed.length > 0
      ? [ROUTES.planDetail, { id: plan.id }]
      : [ROUTES.planReading, { id: plan.id, day: day.dayIndex + 1 }];
  }
  if (portions.length === 1) {
    return [ROUTES.planDetail, { id: portions[0].plan.id }];
  }
  return [habit === 'creed' ? ROUTES.creeds : ROUTES.plans];
};

/** Where the plan and creed habits lead. It gives way to the day's work. */
const TodaysPlan = ({ route: { params } }) => {
  const navigation = useNavigation();
  const portions = usePortions(params.habit);

  useEffect(() => {
    if (portions) {
      navigation.replace(...destination(params.habit, portions));
    }
  }, [navigation, params.habit, portions]);

  return <Screen />;
};

export default TodaysPlan;
