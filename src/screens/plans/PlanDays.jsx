import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LongList from '../../components/common/LongList';
import Header from '../../components/common/Header';
import ListCard from '../../components/common/ListCard';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useColumn } from '../../components/common/useColumn.js';
import { useOpenAtRow } from '../../components/common/useOpenAtRow';
import DayCheckbox from '../../components/plans/DayCheckbox';
import { ROUTES } from '../../constants/routes.js';
import { useFormat } from '../../context/useFormat.js';
import { usePortion } from '../../context/usePlans.js';
import { describeReadings } from '../../rules/plans/describeReadings.js';
import { dateOfDay } from '../../rules/plans/schedule.js';
import PlanGone from './components/PlanGone';

// Today's portion opens a little below the top.
const DAYS_ABOVE = 2;

const PlanDays = ({ route: { params } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { content } = useColumn('list');
  const portion = usePortion(params.id);
  const opening = useOpenAtRow(portion?.next?.dayIndex - DAYS_ABOVE);

  if (!portion) {
    return <PlanGone isLoading={portion !== null} />;
  }
  const { plan, days, next } = portion;

  const renderDay = ({ item: day }) => {
    const number = day.dayIndex + 1;
    const date = format.day(day.doneOn ?? dateOfDay(plan, day.dayIndex));
    const detail = `${t('plans.day', { number })} · ${date}`;
    return (
      <View className="pb-2">
        {day.refs.length > 0 ? (
          <ListCard
            chosen={day === next}
            title={describeReadings(day.refs, t)}
            detail={detail}
            action={<DayCheckbox day={day} />}
            onPress={() =>
              navigation.navigate(ROUTES.planReading, {
                id: plan.id,
                day: number,
              })
            }
          />
        ) : (
          <Text variant="small" tone="inkSoft" className="px-4 py-1">
            {detail} · {t('plans.detail.moved')}
          </Text>
        )}
      </View>
    );
  };

  return (
    <Screen
      column="list"
      scrolls={false}
      header={
        <Header title={plan.title} overline={t('plans.detail.allDays')} />
      }
    >
      <LongList
        data={days}
        keyExtractor={day => day.id}
        renderItem={renderDay}
        {...opening}
        contentContainerStyle={content}
      />
    </Screen>
  );
};

export default PlanDays;
