import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import EntryCard from './EntryCard';

const STAY_PUT = { disabled: true };

/** Draws only the entries in view, so that only their photos are fetched and opened. */
const EntryList = ({ entries, padding, header, footer, ...card }) => (
  <FlashList
    data={entries}
    keyExtractor={entry => entry.id}
    renderItem={({ item }) => (
      <View className="pb-2">
        <EntryCard entry={item} {...card} />
      </View>
    )}
    contentContainerStyle={padding}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={STAY_PUT}
    ListHeaderComponent={<View className="gap-3 pb-2">{header}</View>}
    ListFooterComponent={<View className="gap-3 pt-1">{footer}</View>}
  />
);

export default EntryList;
