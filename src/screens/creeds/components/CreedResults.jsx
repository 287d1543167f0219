import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Text from '../../../components/common/Text';
import CreedsPending from '../../../components/creeds/CreedsPending';
import { useCreedsQuery } from '../../../components/creeds/useCreeds.js';
import { searchCreeds } from '../../../rules/creeds/readCreeds.js';
import CreedResult from './CreedResult';

const PAGE = 20;

const CreedResults = ({ words }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  const query = useCreedsQuery(
    ['search', words, limit],
    library => searchCreeds(library, words, limit),
    {
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
  );

  if (!query.data) {
    return <CreedsPending query={query} />;
  }
  const { count, clauses, hits } = query.data;
  if (count === 0) {
    return (
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('creeds.noResultsTitle')}
        text={t('creeds.noResultsText')}
      />
    );
  }
  return (
    <View className="gap-2">
      <Text variant="overline" tone="inkSoft" aria-live="polite">
        {t('creeds.results', { count })}
      </Text>
      {hits.map(hit => (
        <CreedResult key={hit.unit.ref} {...hit} clauses={clauses} />
      ))}
      {hits.length < count && (
        <Button
          kind="quiet"
          label={t('creeds.showMore')}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </View>
  );
};

export default CreedResults;
