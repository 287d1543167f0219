import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import ErrorState from '../../../components/common/ErrorState';
import ColumnList from './ColumnList';
import FoundVerse from './FoundVerse';
import SearchShortcuts from './SearchShortcuts';

const bookOf = verse => verse?.ref.slice(0, 3);

const SearchResults = ({ found, error, refetch, fetchNextPage, typedRefs }) => {
  const { t } = useTranslation();
  const list = useRef(null);
  const name = found?.name;
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [name]);

  const renderVerse = useCallback(
    ({ item, index }) => (
      <FoundVerse
        verse={item}
        clauses={found.clauses}
        language={found.language}
        countInBook={
          bookOf(item) === bookOf(found.verses[index - 1])
            ? undefined
            : found.counts[bookOf(item)]
        }
      />
    ),
    [found],
  );

  const advice =
    typedRefs.length > 0 ? null : (
      <EmptyState
        icon={faMagnifyingGlass}
        title={t(found ? 'bible.search.nothing' : 'bible.search.title')}
        text={t(found ? 'bible.search.tryOther' : 'bible.search.tips')}
      />
    );

  return (
    <ColumnList
      ref={list}
      data={found?.verses}
      renderItem={renderVerse}
      onEndReached={() =>
        found?.verses.length < found?.count &&
        fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <SearchShortcuts text={found?.text} typedRefs={typedRefs} />
      }
      ListEmptyComponent={error ? null : advice}
      ListFooterComponent={
        error && <ErrorState error={error} onRetry={refetch} />
      }
    />
  );
};

export default memo(SearchResults);
