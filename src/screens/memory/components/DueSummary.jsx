import { faPlay } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import FeatureCard from '../../../components/common/FeatureCard';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { isDue } from '../../../rules/memory/scheduler.js';

const DueSummary = ({ verses }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const count = verses.filter(verse => isDue(verse, today)).length;

  return (
    <View className="gap-2 pb-3">
      <FeatureCard className="items-start gap-1">
        <Text variant="display" tone="white">
          {count > 0 ? t('memory.due', { count }) : t('memory.nothingDue')}
        </Text>
        <Text variant="small" tone="groveMist">
          {t('memory.total', { count: verses.length })}
        </Text>
        {count > 0 && (
          <Button
            kind="white"
            compact
            icon={faPlay}
            label={t('memory.startReview')}
            onPress={() => navigation.navigate(ROUTES.review)}
            className="-mb-1 mt-1"
          />
        )}
      </FeatureCard>
      <SectionTitle title={t('memory.yourVerses')} />
    </View>
  );
};

export default DueSummary;
