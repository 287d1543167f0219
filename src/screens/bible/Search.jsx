import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Trailing from '../../components/common/Trailing';
import TranslationPill from '../../components/reader/header/TranslationPill';
import { usePush } from '../../components/scripture/usePush.js';
import { ROUTES } from '../../constants/routes.js';
import SearchResults from './components/SearchResults';
import SearchScope from './components/SearchScope';
import { useTypedRefs } from './components/useTypedRefs.js';
import { useVerseSearch } from './components/useVerseSearch.js';

const SearchHeader = memo(({ title }) => (
  <Header title={title}>
    <TranslationPill />
  </Header>
));

const Search = () => {
  const push = usePush();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [scope, setScope] = useState('wholeBible');
  const search = useVerseSearch(text, scope);
  const typedRefs = useTypedRefs(text);

  // A word such as "mark" or "job" is a search, even though it names a book.
  const passage =
    /\d/.test(text) || !search.found?.count ? typedRefs[0]?.passage : undefined;
  const submit = useCallback(
    () => passage && push(ROUTES.passage, { passage }),
    [push, passage],
  );

  return (
    <Screen
      column="list"
      scrolls={false}
      header={
        <View className="gap-1">
          <SearchHeader title={t('common.search')} />
          <SearchField
            label={t('bible.search.field')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
            autoFocus
          />
          <Trailing>
            <SearchScope
              value={scope}
              counts={search.found?.counts}
              onChange={setScope}
            />
          </Trailing>
        </View>
      }
    >
      <SearchResults {...search} typedRefs={typedRefs} />
    </Screen>
  );
};

export default Search;
