import { faFolder } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Chip from '../../../components/common/Chip';

/** Narrows the list to a status or a collection. */
const Shelves = ({ collections, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <View
        role="radiogroup"
        aria-label={t('memory.shelves.label')}
        className="flex-row gap-2"
      >
        {['all', 'due', 'mastered'].map(status => (
          <Chip
            key={status}
            label={t(`memory.shelves.${status}`)}
            chosen={value.status === status}
            onPress={() => onChange({ status })}
          />
        ))}
        {collections.map(collection => (
          <Chip
            key={collection}
            icon={faFolder}
            label={collection}
            chosen={value.collection === collection}
            onPress={() => onChange({ collection })}
          />
        ))}
      </View>
    </ScrollView>
  );
};

export default memo(Shelves);
