import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import {
  createContext,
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
import { usePassagesAhead } from '../../../components/reader/usePassagesAhead.js';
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
const ResultContext = createContext(null);

const FirstScreenful = () => {
  const { t } = useTranslation();
  const { text, found, error, typedRefs } = useContext(ResultContext);
  const needsAdvice = !found?.count && !error && typedRefs.length === 0;

  return (
    <View>
      <SearchShortcuts text={text} typedRefs={typedRefs} />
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

const ResultList = ({ found, error, typedRefs, onEndReached, onRetry }) => {
  const list = useRef(null);
  // Another page has the same clauses, and another search has new ones.
  const clauses = found?.clauses;
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [clauses]);

  usePassagesAhead(
    [...typedRefs, ...(found?.verses ?? [])]
      .slice(0, SCREENFUL)
      .map(({ passage }) => passage),
  );

  const others = useMemo(() => found?.verses.slice(SCREENFUL), [found]);
  const drawOther = useCallback(
    ({ index }) => drawVerse(found, SCREENFUL + index),
    [found],
  );

  return (
    <ColumnList
      ref={list}
      data={others}
      renderItem={drawOther}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={FirstScreenful}
      ListFooterComponent={
        error && <ErrorState error={error} onRetry={onRetry} />
      }
    />
  );
};

const SearchResults = ({ result, typedRefs, ...props }) => (
  <ResultContext.Provider value={{ ...result, typedRefs }}>
    <Trailing>
      <ResultList
        found={result.found}
        error={result.error}
        typedRefs={typedRefs}
        {...props}
      />
    </Trailing>
  </ResultContext.Provider>
);

export default SearchResults;
