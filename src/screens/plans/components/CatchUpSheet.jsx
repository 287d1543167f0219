import {
  faCalendarDay,
  faForwardStep,
  faLayerGroup,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { dateOfDay } from '../../../rules/plans/schedule.js';

const SPREADS = [7, 30, Infinity];

const CatchUpSheet = ({
  portion: { plan, days, next, missed, read, total },
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { plans } = useApp();
  const coming = total - read - missed.length;
  const spreads = [
    ...new Set(SPREADS.map(count => Math.min(count, coming))),
  ].filter(Boolean);
  const shiftedEnd = dateOfDay(
    { ...plan, startDate: today },
    days.length - 1 - next.dayIndex,
  );

  const apply = action => {
    onClose();
    action.then(
      undo => toast.undoable(t('plans.catchUp.done'), undo),
      toast.error,
    );
  };

  return (
    <Sheet title={t('plans.catchUp.title')} onClose={onClose}>
      <Text tone="inkSoft">{t('plans.catchUp.text')}</Text>
      <View>
        <Row
          icon={faCalendarDay}
          label={t('plans.catchUp.shift')}
          detail={
            plan.role
              ? t('plans.catchUp.shared')
              : t('plans.catchUp.shiftText', {
                  number: next.dayIndex + 1,
                  date: format.day(shiftedEnd, 'withYear'),
                })
          }
          disabled={Boolean(plan.role)}
          onPress={() => apply(plans.shift(plan))}
        />
        {spreads.map(count => (
          <Row
            key={count}
            icon={faLayerGroup}
            label={t('plans.catchUp.spread', { count })}
            detail={t('plans.catchUp.spreadText', {
              percent: Math.ceil((100 * missed.length) / count),
            })}
            onPress={() => apply(plans.spread(plan, count))}
          />
        ))}
        {coming > 0 && (
          <Row
            icon={faForwardStep}
            label={t('plans.catchUp.skip')}
            detail={t('plans.catchUp.skipText')}
            onPress={() => apply(plans.skip(plan))}
          />
        )}
      </View>
    </Sheet>
  );
};

export default CatchUpSheet;
