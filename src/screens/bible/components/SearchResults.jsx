import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import ErrorState from '../../../components/common/ErrorState';
import { usePainted } from '../../../components/common/usePainted.js';
import ColumnList from './ColumnList';
import FoundVerse from './FoundVerse';
import SearchShortcuts from './SearchShortcuts';

// A list measures its rows two at a time, so the first screenful goes in its header.
const SCREENFUL = 5;
const NONE = [];

const bookOf = verse => verse?.ref.slice(0, 3);

const drawVerse = ({ verses, clauses, language, counts }, index, key) => (
  <FoundVerse
    key={key}
    verse={verses[index]}
    clauses={clauses}
    language={language}
    countInBook={
      bookOf(verses[index]) === bookOf(verses[index - 1])
        ? undefined
        : counts[bookOf(verses[index])]
    }
  />
);

const SearchResults = ({ found, error, refetch, fetchNextPage, typedRefs }) => {
  const { t } = useTranslation();
  const list = useRef(null);
  const name = found?.name;
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [name]);

  const hasBegun = usePainted(name) === name;
  const others = useMemo(
    () => (found && hasBegun ? found.verses.slice(SCREENFUL) : NONE),
    [found, hasBegun],
  );
  const drawOther = useCallback(
    ({ index }) => drawVerse(found, SCREENFUL + index),
    [found],
  );
  const needsAdvice = !found?.count && !error && typedRefs.length === 0;

  return (
    <ColumnList
      ref={list}
      data={others}
      renderItem={drawOther}
      onEndReached={() =>
        found?.verses.length < found?.count &&
        fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <View>
          <SearchShortcuts text={found?.text} typedRefs={typedRefs} />
          {found?.verses
            .slice(0, SCREENFUL)
            .map((_, index) => drawVerse(found, index, index))}
          {needsAdvice && (
            <EmptyState
              tabIndex={0}
              icon={faMagnifyingGlass}
              title={t(found ? 'bible.search.nothing' : 'bible.search.title')}
              text={t(found ? 'bible.search.tryOther' : 'bible.search.tips')}
            />
          )}
        </View>
      }
      ListFooterComponent={
        error && <ErrorState error={error} onRetry={refetch} />
      }
    />
  );
};

export default memo(SearchResults);
