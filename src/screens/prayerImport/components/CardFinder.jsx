import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/common/Row';
import SearchField from '../../../components/common/SearchField';
import Text from '../../../components/common/Text';
import { searchCards, sortBy } from '../../../rules/prayer/cardRows.js';

const MOST_SHOWN = 20;

const CardFinder = ({ cards, onChoose }) => {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const sorted = useMemo(
    () => sortBy(cards, 'title', i18n.language),
    [cards, i18n.language],
  );
  const found = searchCards(sorted, query);

  return (
    <>
      <SearchField
        label={t('prayerImport.findCard')}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {found.slice(0, MOST_SHOWN).map(card => (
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
        ))}
      </View>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text variant="small" tone="inkSoft" className="text-center">
          {t(
            found.length === 0
              ? 'prayerImport.noCard'
              : 'prayerImport.moreCards',
          )}
        </Text>
      )}
    </>
  );
};

export default CardFinder;
