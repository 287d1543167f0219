import { ScrollView, View } from 'react-native';
import { useColumn } from '../../../components/common/useColumn.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { DEVOTIONAL_PACK } from '../../../stores/readings.js';
import PsalmReading from './PsalmReading';
import SpurgeonReading from './SpurgeonReading';

const DevotionalPage = reading => {
  const { content } = useColumn('reading');
  const Reading = useInstalledPacks()[DEVOTIONAL_PACK]
    ? SpurgeonReading
    : PsalmReading;

  return (
    <ScrollView>
      <View className="gap-3" style={content}>
        <Reading {...reading} />
      </View>
    </ScrollView>
  );
};

export default DevotionalPage;
