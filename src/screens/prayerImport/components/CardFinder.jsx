import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Finder from '../../../components/common/Finder';
import Row from '../../../components/common/Row';
import { searchCards, sortBy } from '../../../rules/prayer/cardRows.js';

const CardFinder = ({ cards, onChoose }) => {
  const { t, i18n } = useTranslation();
  const sorted = useMemo(
    () => sortBy(cards, 'title', i18n.language),
    [cards, i18n.language],
  );

  const renderRow = card => (
    <Row
      key={card.id}
      label={card.title}
      value={
        card.status === 'active'
          ? t(`prayer.kinds.${card.kind}`)
          : t(`prayer.statuses.${card.status}`)
      }
      onPress={() => onChoose(card)}
    />
  );

  return (
    <Finder
      label={t('prayerImport.findCard')}
      items={sorted}
      search={searchCards}
      renderRow={renderRow}
    />
  );
};

export default CardFinder;
