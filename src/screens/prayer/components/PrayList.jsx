import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import UnreadableBanner from '../../../components/vault/UnreadableBanner';
import LongList from '../../../components/common/LongList';
import { useApp } from '../../../context/AppContext';
import { toAnswerRows, toCardRows } from '../../../rules/prayer/cardRows.js';
import CallToPrayer from './CallToPrayer';
import CardFilter from './CardFilter';
import EmptyView from './EmptyView';
import InboxHeading from './InboxHeading';
import PrayRow from './PrayRow';
import ViewSwitch from './ViewSwitch';

/** One list serves all three views, so that switching keeps the focus and the place. */
const PrayList = ({
  cards,
  view,
  filter,
  chosenId,
  padding,
  onFilter,
  onOpen,
}) => {
  const inbox = useStore(useApp().groups, state => state.inbox);
  const rows = useMemo(() => {
    if (view === 'shared') {
      return inbox.map(request => ({
        type: 'request',
        id: request.id,
        request,
      }));
    }
    return view === 'answered'
      ? toAnswerRows(cards)
      : toCardRows(cards, filter);
  }, [view, cards, filter, inbox]);

  return (
    <LongList
      data={rows}
      keyExtractor={row => row.type + row.id}
      getItemType={row => row.type}
      renderItem={({ item, index }) => (
        <PrayRow
          row={item}
          isFirst={index === 0}
          isChosen={item.id === chosenId}
          onPress={() => onOpen(item.id)}
        />
      )}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          <UnreadableBanner />
          <CallToPrayer cards={cards} />
          <ViewSwitch view={view} />
          {view === 'cards' && cards.length > 0 && (
            <CardFilter cards={cards} filter={filter} onChange={onFilter} />
          )}
          {view === 'shared' && <InboxHeading />}
        </View>
      }
      ListEmptyComponent={
        <View className="pt-2">
          <EmptyView
            view={view}
            isFiltered={filter.shelf !== 'all' || filter.query !== ''}
          />
        </View>
      }
    />
  );
};

export default PrayList;
