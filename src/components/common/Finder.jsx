import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SearchField from './SearchField';
import Text from './Text';

const MOST_SHOWN = 20;

/** A search field over the first rows that `search(items, query)` finds, for a sheet. */
const Finder = ({ label, items, search, renderRow }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = search(items, query);

  return (
    <>
      <SearchField label={label} value={query} onChangeText={setQuery} />
      <View>{found.slice(0, MOST_SHOWN).map(renderRow)}</View>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text variant="small" tone="inkSoft" className="text-center">
          {t(found.length === 0 ? 'common.noMatch' : 'common.searchForMore')}
        </Text>
      )}
    </>
  );
};

export default Finder;
