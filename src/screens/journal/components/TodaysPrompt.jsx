import { faPen, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import FeatureCard from '../../../components/common/FeatureCard';
import Text from '../../../components/common/Text';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { useRecords } from '../../../context/useRecords.js';
import { monthOf } from '../../../rules/days.js';
import { promptOn } from '../../../rules/journal/prompts/index.js';

const TodaysPrompt = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const hasWritten = useRecords('journalEntries', [monthOf(today)])?.some(
    ({ date }) => date === today,
  );

  return (
    <FeatureCard className="gap-2">
      <Text variant="overline" tone="groveMist">
        {t('journal.todaysPrompt')}
      </Text>
      <Text variant="heading" tone="white">
        {promptOn(today, i18n.language)}
      </Text>
      <Button
        compact
        kind="white"
        icon={hasWritten ? faPlus : faPen}
        label={t(hasWritten ? 'journal.writeMore' : 'journal.write')}
        onPress={() => navigation.navigate(ROUTES.journalEditor)}
        className="-mb-1.5 max-w-full self-start"
      />
    </FeatureCard>
  );
};

export default TodaysPrompt;
