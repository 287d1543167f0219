import { faFire } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Chip from '../../../components/common/Chip';
import Header from '../../../components/common/Header';
import { useApp } from '../../../context/AppContext';
import { useFormat } from '../../../context/useFormat.js';

const partOfDay = hour => {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};

const Greeting = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { user, clock, habits } = useApp();
  const { today, hour } = useStore(clock);
  const streak = useStore(habits, state => state.streak.current);

  return (
    <Header
      root
      overline={format.day(today, 'full')}
      title={t(`today.greeting.${partOfDay(hour)}`, {
        name: user.displayName.split(' ')[0],
      })}
    >
      <Chip
        large
        tone="amber"
        icon={faFire}
        label={String(streak)}
        name={t('today.streak', { count: streak })}
      />
    </Header>
  );
};

export default Greeting;
