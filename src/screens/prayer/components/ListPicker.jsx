import { faPlus } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipGroup from '../../../components/common/ChipGroup';
import IconButton from '../../../components/common/IconButton';
import ListSheet from './ListSheet';
import { useLists } from './usePrayer.js';

const ListPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const lists = useLists() ?? [];
  const [isAdding, setIsAdding] = useState(false);

  return (
    <View className="flex-row items-end gap-1">
      <View className="shrink">
        <ChipGroup
          label={t('prayer.list')}
          options={[
            { value: null, label: t('prayer.noList') },
            ...lists.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={lists.some(({ id }) => id === value) ? value : null}
          onChange={onChange}
        />
      </View>
      <IconButton
        kind="well"
        icon={faPlus}
        label={t('prayer.newList')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <ListSheet onSaved={onChange} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
};

export default ListPicker;
