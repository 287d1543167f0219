import { faUserGroup } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HABIT_ICONS } from '../../constants/habitIcons.js';
import { ROUTES } from '../../constants/routes.js';
import { describeDay } from '../../rules/plans/describeReadings.js';
import { habitOf } from '../../rules/plans/portion.js';
import IconDisc from '../common/IconDisc';
import ListCard from '../common/ListCard';
import Ring from '../common/Ring';
import DayCheckbox from './DayCheckbox';

/** A running plan with today's portion. */
const PlanCard = ({ portion: { plan, day, read, total } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <ListCard
        leading={
          <Ring progress={total && read / total}>
            <IconDisc
              icon={plan.role ? faUserGroup : HABIT_ICONS[habitOf(plan)]}
              size={38}
            />
          </Ring>
        }
        title={plan.title}
        detail={
          day
            ? describeDay(day, t)
            : t('plans.detail.daysRead', { read, total })
        }
        action={day && <DayCheckbox day={day} />}
        onPress={() => navigation.navigate(ROUTES.planDetail, { id: plan.id })}
      />
    </View>
  );
};

export default PlanCard;
