import { keepPreviousData } from '@tanstack/react-query';
import { View } from 'react-native';
import {
  useInstalledPacks,
  usePackQuery,
} from '../../../context/useLibrary.js';
import PackNeeded from '../../PackNeeded';
import LongList from '../../common/LongList';
import Pending from '../../common/Pending';
import Text from '../../common/Text';

const CONTENT = { paddingHorizontal: 20, paddingBottom: 20 };

/** Lists what `read(library)` finds in a study pack, or offers that pack's download. */
const StudyList = ({
  packId,
  queryKey,
  read,
  header,
  emptyText,
  renderItem,
  padding = CONTENT,
}) => {
  const isInstalled = Boolean(useInstalledPacks()[packId]);
  const { data, error, refetch } = usePackQuery(packId, queryKey, read, {
    enabled: isInstalled,
    placeholderData: keepPreviousData,
  });

  // A comment on many verses keeps its scroll position from one of them to the next.
  return (
    <LongList
      key={JSON.stringify([data?.length, data?.[0]])}
      data={data}
      tabIndex={0}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="py-3">
          <PackNeeded id={packId}>
            {(error || !data) && <Pending error={error} onRetry={refetch} />}
            {data && <Text tone="inkSoft">{emptyText}</Text>}
          </PackNeeded>
        </View>
      }
    />
  );
};

export default StudyList;
