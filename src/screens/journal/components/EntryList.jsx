import { View } from 'react-native';
import LongList from '../../../components/common/LongList';
import EntryCard from './EntryCard';

/** Draws only the entries in view, so that only their photos are fetched and opened. */
const EntryList = ({ entries, padding, header, footer, ...card }) => (
  <LongList
    data={entries}
    keyExtractor={entry => entry.id}
    renderItem={({ item }) => (
      <View className="pb-2">
        <EntryCard entry={item} {...card} />
      </View>
    )}
    contentContainerStyle={padding}
    keyboardShouldPersistTaps="handled"
    ListHeaderComponent={<View className="gap-3 pb-2">{header}</View>}
    ListFooterComponent={<View className="gap-3 pt-1">{footer}</View>}
  />
);

export default EntryList;
