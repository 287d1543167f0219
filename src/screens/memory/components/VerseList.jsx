import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Grid from '../../../components/common/Grid';
import LongList from '../../../components/common/LongList';
import SearchField from '../../../components/common/SearchField';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import { useVerseNames } from '../../../components/scripture/useVerseNames.js';
import { useToday } from '../../../context/useCalendar.js';
import { soonestFirst } from '../../../rules/memory/scheduler.js';
import {
  createVerseSearch,
  listCollections,
  versesOn,
} from '../../../rules/memory/verseList.js';
import CollectionBar from './CollectionBar';
import DueSummary from './DueSummary';
import MemoryVerseMenu from './MemoryVerseMenu';
import PracticeTiles from './PracticeTiles';
import Shelves from './Shelves';
import VerseCard from './VerseCard';

const ALL = { status: 'all' };
// Verses are sorted as they are neared. The first frame has just those under the header.
const FIRST_ROWS = 3;
const PAGE_SIZE = 100;
// Each card has this margin, which the list's own padding makes up for.
const CARD_MARGIN = 4;

const VerseList = ({ verses, columns, padding, chosenId, onOpen }) => {
  const { t } = useTranslation();
  const nameOf = useVerseNames(verses);
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chosenShelf, setShelf] = useState(ALL);
  const [limit, setLimit] = useState(FIRST_ROWS * columns);
  const [menuId, setMenuId] = useState(null);

  const collections = useMemo(() => listCollections(verses), [verses]);
  // A collection goes when its last verse does.
  const shelf =
    chosenShelf.status || collections.includes(chosenShelf.collection)
      ? chosenShelf
      : ALL;
  const shelved = useMemo(
    () => versesOn(verses, shelf, today),
    [verses, shelf, today],
  );
  const search = useMemo(
    () => createVerseSearch(shelved, nameOf),
    [shelved, nameOf],
  );
  const shown = useMemo(
    () => soonestFirst(search(query), limit),
    [search, query, limit],
  );
  const showMore = () =>
    requestAnimationFrame(() => setLimit(shown.length + PAGE_SIZE));
  const menuVerse = menuId && verses.find(verse => verse.id === menuId);

  return (
    <>
      <LongList
        key={columns}
        data={shown}
        extraData={chosenId}
        numColumns={columns}
        keyExtractor={verse => verse.id}
        renderItem={({ item }) => (
          <VerseCard
            verse={item}
            isChosen={item.id === chosenId}
            onOpen={onOpen}
            onMenu={setMenuId}
          />
        )}
        onEndReached={showMore}
        onEndReachedThreshold={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          ...padding,
          paddingLeft: padding.paddingLeft - CARD_MARGIN,
          paddingRight: padding.paddingRight - CARD_MARGIN,
        }}
        ListHeaderComponent={
          <View className="gap-3 px-1">
            {/* While searching, the results take the room above the keyboard. */}
            {!query && (
              <Grid columns={columns} gap={12}>
                <DueSummary verses={verses} />
                <PracticeTiles />
              </Grid>
            )}
            <SectionTitle title={t('memory.yourVerses')} />
            <View className="gap-1">
              <SearchField
                label={t('memory.search')}
                value={query}
                onChangeText={setQuery}
              />
              <Shelves
                collections={collections}
                value={shelf}
                onChange={setShelf}
              />
              {Boolean(shelf.collection) && (
                <CollectionBar
                  name={shelf.collection}
                  verses={shelved}
                  onRename={collection => setShelf({ collection })}
                />
              )}
            </View>
          </View>
        }
        ListEmptyComponent={
          <Text tone="inkSoft" className="px-6 py-8 text-center">
            {t(`memory.none.${query ? 'found' : shelf.status}`)}
          </Text>
        }
      />
      {menuVerse && (
        <MemoryVerseMenu verse={menuVerse} onClose={() => setMenuId(null)} />
      )}
    </>
  );
};

export default VerseList;
