import { CommonActions, useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToday } from '../../context/useCalendar.js';
import { useForm } from '../../context/useForm.js';
import { habitOf } from '../../rules/plans/portion.js';
import { planFields } from '../../rules/plans/planForms.js';
import { EVERY_DAY } from '../../rules/plans/schedule.js';

const SETUP_SCREENS = [ROUTES.newPlan, ROUTES.customPlan, ROUTES.importPlan];

/**
 * A form that starts a plan and opens it in place of the screens that set it up.
 * `makePlan(values)` gives its `{type, days}`.
 */
export const usePlanForm = ({ schema, initialValues, makePlan, onStarted }) => {
  const navigation = useNavigation();
  const { plans, walk } = useApp();

  return useForm({
    schema,
    initialValues: {
      firstDate: useToday(),
      firstDay: '1',
      weekdays: EVERY_DAY,
      ...initialValues,
    },
    onSubmit: async values => {
      const plan = await plans.create({
        ...planFields(values),
        ...makePlan(values),
      });
      await onStarted?.();
      const habit = habitOf(plan);
      const next =
        walk.getState().opened === habit
          ? { name: ROUTES.todaysPlan, params: { habit } }
          : { name: ROUTES.planDetail, params: { id: plan.id } };
      navigation.dispatch(state => {
        const routes = [
          ...state.routes.filter(route => !SETUP_SCREENS.includes(route.name)),
          next,
        ];
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    },
  });
};
