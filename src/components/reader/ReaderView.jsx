import { useState } from 'react';
import { View } from 'react-native';
import ErrorState from '../common/ErrorState';
import Screen from '../common/Screen';
import Skeleton from '../common/Skeleton';
import { useColumn } from '../common/useColumn.js';
import VerseMenu from '../scripture/VerseMenu';
import {
  usePackQuery,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { chapterOf } from '../../rules/bible/references.js';
import ChapterText from './ChapterText';
import ReaderHeader from './ReaderHeader';

/** Reads on from `start`. `onMove` hears of each new chapter or verse in view. */
const ReaderView = ({ start, leading, footer, onMove }) => {
  const translation = useReadingTranslation();
  const { content } = useColumn('reading');
  const [place, setPlace] = useState(start);
  const [selected, setSelected] = useState(null);
  const chapter = chapterOf(place);
  const {
    data: blocks,
    error,
    refetch,
  } = usePackQuery(translation, ['chapter', chapter], library =>
    library.readChapter(translation, chapter),
  );

  const move = ref => {
    setPlace(ref);
    onMove?.(ref);
  };

  return (
    <Screen
      column="list"
      scrolls={false}
      footer={footer}
      header={
        <ReaderHeader
          leading={leading}
          chapter={chapter}
          translation={translation}
          onGo={move}
        />
      }
    >
      {blocks ? (
        <ChapterText
          key={translation + chapter}
          translation={translation}
          blocks={blocks}
          place={place}
          selected={selected}
          onSelect={setSelected}
          onMove={move}
        />
      ) : (
        <View style={content}>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton rows={10} height={24} />
          )}
        </View>
      )}
      {selected && (
        <VerseMenu
          translation={translation}
          passage={selected}
          onClose={() => setSelected(null)}
        />
      )}
    </Screen>
  );
};

export default ReaderView;
