import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../context/useRecords.js';
import { countAnswers } from '../../../rules/stats/counts.js';

const AnswerCount = ({ span }) => {
  const { t } = useTranslation();
  const cards = useRecords('prayerCards');
  if (!cards) {
    return null;
  }
  const { inSpan, inAll } = countAnswers(cards, span);

  if (inAll === 0) {
    return t('stats.prayers.empty');
  }
  return t(span ? 'stats.prayers.inRange' : 'stats.prayers.inAll', {
    inSpan,
    inAll,
  });
};

export default AnswerCount;
