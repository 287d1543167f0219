import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import SearchField from '../../../components/common/SearchField';
import Trailing from '../../../components/common/Trailing';
import { useColumn } from '../../../components/common/useColumn.js';
import { usePush } from '../../../components/scripture/usePush.js';
import { ROUTES } from '../../../constants/routes.js';
import { isTooLong } from '../../../rules/search/query.js';
import SearchResults from './SearchResults';
import SearchScope from './SearchScope';
import { useTypedRefs } from './useTypedRefs.js';
import { useVerseSearch } from './useVerseSearch.js';

const VerseSearch = () => {
  const navigation = useNavigation();
  const push = usePush();
  const { t } = useTranslation();
  const { sides } = useColumn('list');
  const [scope, setScope] = useState('wholeBible');
  const search = useVerseSearch(scope);
  const result = useStore(search);
  const { text, found } = result;
  const findRefs = useTypedRefs();
  const typedRefs = useMemo(() => findRefs(text), [findRefs, text]);

  const lookUp = typed => search.ask({ text: typed });
  // The last key's results may still be on their way, so this asks the field.
  const submit = async ({ nativeEvent: { text: typed } }) => {
    const passage = findRefs(typed)[0]?.passage;
    // A word such as "mark" or "job" is a search, even though it names a book.
    const isMeant =
      passage && (/\d/.test(typed) || !(await lookUp(typed))?.count);
    // By now the user may have left, or pressed Enter a second time.
    if (isMeant && navigation.isFocused()) {
      push(ROUTES.passage, { passage });
    }
  };

  return (
    <>
      <Trailing>
        <View className="gap-1 pt-1" style={sides}>
          <SearchField
            label={t('bible.search.field')}
            hasText={Boolean(text)}
            onChangeText={lookUp}
            onSubmitEditing={submit}
            autoFocus
          />
          <SearchScope
            value={scope}
            counts={found?.counts}
            onChange={setScope}
          />
        </View>
      </Trailing>
      <SearchResults
        result={result}
        typedRefs={typedRefs}
        onEndReached={search.readMore}
        onRetry={isTooLong(text) ? undefined : () => search.ask()}
      />
    </>
  );
};

export default VerseSearch;
