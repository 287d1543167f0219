import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountRing from '../../../components/common/CountRing';
import FeatureCard from '../../../components/common/FeatureCard';
import Text from '../../../components/common/Text';
import { isDue } from '../../../rules/books/progress.js';

/** How many books still owe their period's target. Its child is a button. */
const DueSummary = ({ schedule, children }) => {
  const { t } = useTranslation();
  const due = schedule.filter(isDue);
  const met = schedule.length - due.length;

  return (
    <FeatureCard className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" maxFontSizeMultiplier={1.3} tone="white">
            {due.length > 0
              ? t('books.due', { count: due.length })
              : t('books.allMet')}
          </Text>
          <Text variant="small" tone="groveMist">
            {due.length > 0
              ? t('books.next', { title: due[0].book.title })
              : t('books.allMetText')}
          </Text>
        </View>
        <CountRing done={met} total={schedule.length} />
      </View>
      {children}
    </FeatureCard>
  );
};

export default DueSummary;
