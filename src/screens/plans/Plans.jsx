import {
  faBookOpen,
  faCircleCheck,
  faPlus,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import PlanCard from '../../components/plans/PlanCard';
import { ROUTES } from '../../constants/routes.js';
import { useToday } from '../../context/useCalendar.js';
import { useFormat } from '../../context/useFormat.js';
import { usePortions } from '../../context/usePlans.js';
import { useRecords } from '../../context/useRecords.js';
import { isRunning } from '../../rules/plans/portion.js';

const Plans = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const portions = usePortions();
  const finished = (useRecords('plans') ?? [])
    .filter(plan => !isRunning(plan, today))
    .sort((a, b) => b.finishedOn.localeCompare(a.finishedOn));
  const add = () => navigation.navigate(ROUTES.newPlan);

  return (
    <Screen
      column="list"
      header={
        <Header title={t('plans.title')}>
          <IconButton
            kind="leaf"
            icon={faPlus}
            label={t('plans.new')}
            onPress={add}
          />
        </Header>
      }
    >
      {portions?.length === 0 && (
        <EmptyState
          icon={faBookOpen}
          title={t('plans.emptyTitle')}
          text={t('plans.emptyText')}
        >
          <Button label={t('plans.choose')} onPress={add} />
        </EmptyState>
      )}
      {portions?.map(portion => (
        <PlanCard key={portion.plan.id} portion={portion} />
      ))}
      {finished.length > 0 && (
        <RowGroup title={t('plans.finished')}>
          {finished.map(({ id, title, finishedOn }) => (
            <Row
              key={id}
              icon={faCircleCheck}
              label={title}
              value={format.day(finishedOn, 'withYear')}
              onPress={() => navigation.navigate(ROUTES.planDetail, { id })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
};

export default Plans;
