import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../../context/AppContext';
import AnswerCount from './AnswerCount';
import ChartCard from './ChartCard';

/** Prayer cards are sealed, so they are read only while the vault is unlocked. */
const AnsweredPrayers = ({ span }) => {
  const { t } = useTranslation();
  const status = useStore(useApp().vault, state => state.status);
  const closedText = t(
    status === 'new' ? 'stats.prayers.empty' : 'stats.prayers.locked',
  );

  return (
    <ChartCard
      icon={faHandsPraying}
      title={t('stats.prayers.title')}
      summary={status === 'unlocked' ? <AnswerCount span={span} /> : closedText}
    />
  );
};

export default AnsweredPrayers;
