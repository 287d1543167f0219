import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import Ring from '../../../components/common/Ring';
import Text from '../../../components/common/Text';
import { useDueLabel } from './useDueLabel.js';

const ReviewResult = ({ verse, accuracy }) => {
  const { t } = useTranslation();
  const passed = accuracy >= verse.accuracyGoal;

  return (
    <Card large role="alert" className="items-center gap-2">
      <Ring
        size={120}
        progress={accuracy / 100}
        tone={passed ? 'leaf' : 'amber'}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {t('common.percent', { value: accuracy })}
        </Text>
      </Ring>
      <Text variant="section">
        {t(passed ? 'memory.goalMet' : 'memory.notYet')}
      </Text>
      <Text tone="inkSoft">{useDueLabel(verse)}</Text>
    </Card>
  );
};

export default ReviewResult;
