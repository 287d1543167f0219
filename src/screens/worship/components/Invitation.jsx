import { faCheck, faPlay } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Chip from '../../../components/common/Chip';
import FeatureCard from '../../../components/common/FeatureCard';
import Text from '../../../components/common/Text';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { fromDay, listDays, shiftDay } from '../../../rules/days.js';

/** Says when the family next meets and what it will read. It can begin on any day. */
const Invitation = ({ passage, weekdays, isHeld }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const next = listDays(
    shiftDay(today, isHeld ? 1 : 0),
    shiftDay(today, 7),
  ).find(day => weekdays.includes(fromDay(day).getDay()));
  const later = next
    ? t('worship.nextOn', { day: format.day(next, 'weekday') })
    : t('worship.nextTime');

  return (
    <FeatureCard className="items-start gap-1">
      {isHeld && (
        <View className="mb-2">
          <Chip tone="white" icon={faCheck} label={t('worship.heldToday')} />
        </View>
      )}
      <Text variant="overline" tone="groveMist">
        {next === today ? t('worship.today') : later}
      </Text>
      <Text variant="title" tone="white" level={2}>
        {format.ref(passage)}
      </Text>
      <Text variant="small" tone="groveMist">
        {t('worship.about')}
      </Text>
      <Button
        compact
        kind="white"
        icon={faPlay}
        label={t('worship.begin')}
        onPress={() => navigation.navigate(ROUTES.worshipSession)}
        className="mt-1"
      />
    </FeatureCard>
  );
};

export default Invitation;
