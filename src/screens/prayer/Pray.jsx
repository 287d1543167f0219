import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import ListCard from '../../components/common/ListCard';
import Screen from '../../components/common/Screen';
import { useRecords } from '../../context/useRecords.js';

const Pray = () => {
  const { t } = useTranslation();
  const cards = useRecords('prayerCards');

  return (
    <VaultGate root title={t('prayer.title')}>
      <Screen column="list" header={<Header root title={t('prayer.title')} />}>
        {cards?.map(card => (
          <ListCard key={card.id} title={card.title} detail={card.body} />
        ))}
      </Screen>
    </VaultGate>
  );
};

export default Pray;
