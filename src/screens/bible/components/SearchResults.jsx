import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import ErrorState from '../../../components/common/ErrorState';
import Trailing from '../../../components/common/Trailing';
import ColumnList from './ColumnList';
import FoundVerse from './FoundVerse';
import SearchShortcuts from './SearchShortcuts';

// A list measures its rows two at a time, so the first screenful goes in its header.
const SCREENFUL = 5;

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

// By context, the header is drawn a frame before the list round it.
const ResultsContext = createContext(null);

const FirstScreenful = () => {
  const { t } = useTranslation();
  const { found, error, typedRefs } = useContext(ResultsContext);
  const needsAdvice = !found?.count && !error && typedRefs.length === 0;

  return (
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
  );
};

const SearchResults = ({ found, error, refetch, fetchNextPage, typedRefs }) => {
  const list = useRef(null);
  const name = found?.name;
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [name]);

  const others = useMemo(() => found?.verses.slice(SCREENFUL), [found]);
  const drawOther = useCallback(
    ({ index }) => drawVerse(found, SCREENFUL + index),
    [found],
  );

  return (
    <ResultsContext.Provider value={{ found, error, typedRefs }}>
      <Trailing>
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
          ListHeaderComponent={FirstScreenful}
          ListFooterComponent={
            error && <ErrorState error={error} onRetry={refetch} />
          }
        />
      </Trailing>
    </ResultsContext.Provider>
  );
};

export default memo(SearchResults);
