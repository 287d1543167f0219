import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import Text from '../common/Text';
import { useColumn } from '../common/useColumn.js';
import { useFormat } from '../../context/useFormat.js';
import { useRecords } from '../../context/useRecords.js';
import { layOutChapter } from '../../rules/bible/layOutChapter.js';
import { chapterOf, parseRef } from '../../rules/bible/references.js';
import ChapterSteps from './ChapterSteps';
import TextBlock from './TextBlock';

const IN_VIEW = { minimumViewTime: 400 };

const ChapterText = ({
  translation,
  blocks,
  place,
  selected,
  onSelect,
  onMove,
}) => {
  const format = useFormat();
  const { content } = useColumn('reading');
  const highlights = useRecords('highlights');
  const notes = useRecords('notes');
  const chapter = chapterOf(place);
  const rows = useMemo(() => layOutChapter(blocks), [blocks]);
  const [firstRow] = useState(() => {
    const { verse } = parseRef(place).start;
    return verse > 1
      ? rows.findIndex(row => row.runs.some(run => run.verse >= verse))
      : -1;
  });

  const marks = useMemo(
    () => ({
      chapter,
      selected,
      colors: new Map(
        highlights
          ?.filter(each => each.translation === translation)
          .map(({ ref, color }) => [ref, color]),
      ),
      noted: new Set(notes?.map(note => note.ref)),
    }),
    [chapter, selected, highlights, notes, translation],
  );

  const followScroll = ({ viewableItems }) => {
    const verse = viewableItems
      .flatMap(({ item }) => item.runs)
      .find(run => run.verse)?.verse;
    if (verse) {
      onMove(`${chapter}.${verse}`);
    }
  };

  return (
    <FlashList
      data={rows}
      extraData={marks}
      renderItem={({ item }) => (
        <TextBlock block={item} marks={marks} onSelect={onSelect} />
      )}
      getItemType={row => row.kind}
      initialScrollIndex={firstRow > 0 ? firstRow : undefined}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={followScroll}
      contentContainerStyle={content}
      ListHeaderComponent={
        <Text variant="title" level={1} className="mb-2">
          {format.ref(chapter)}
        </Text>
      }
      ListFooterComponent={<ChapterSteps chapter={chapter} onGo={onMove} />}
    />
  );
};

export default ChapterText;
