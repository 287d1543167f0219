import { faPlay } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import FeatureCard from '../../../components/common/FeatureCard';
import Text from '../../../components/common/Text';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { forecastWeek } from '../../../rules/memory/scheduler.js';
import ComingDays from './ComingDays';

const DueSummary = ({ verses }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ count }, ...coming] = forecastWeek(verses, useToday());
  const mastered = verses.filter(verse => verse.mastered).length;

  return (
    <FeatureCard className="gap-3">
      <View className="items-start gap-1">
        <Text variant="display" tone="white">
          {count > 0 ? t('memory.due', { count }) : t('memory.nothingDue')}
        </Text>
        <Text variant="small" tone="groveMist">
          {t('memory.total', { count: verses.length })}
          {mastered > 0 &&
            ` · ${t('memory.masteredCount', { count: mastered })}`}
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
      </View>
      <ComingDays days={coming} />
    </FeatureCard>
  );
};

export default memo(DueSummary);
