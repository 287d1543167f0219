import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import Checkbox from '../common/Checkbox';

const DayCheckbox = ({ day: { planId, dayIndex, doneAt } }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { plans } = useApp();

  return (
    <Checkbox
      label={t('plans.detail.markRead', { number: dayIndex + 1 })}
      isOn={Boolean(doneAt)}
      onChange={isDone =>
        plans.markDay(planId, dayIndex, isDone).catch(toast.error)
      }
    />
  );
};

export default DayCheckbox;
