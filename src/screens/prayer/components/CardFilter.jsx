import {
  faBoxArchive,
  faPlay,
  faSliders,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Chip from '../../../components/common/Chip';
import ChipStrip from '../../../components/common/ChipStrip';
import IconButton from '../../../components/common/IconButton';
import SearchField from '../../../components/common/SearchField';
import { ROUTES } from '../../../constants/routes.js';
import { useLists } from './usePrayer.js';

const CardFilter = ({ cards, filter, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shelves = [
    { id: 'all', name: t('prayer.allCards') },
    ...(useLists() ?? []),
  ];
  if (cards.some(card => card.status === 'archived')) {
    shelves.push({
      id: 'archived',
      name: t('prayer.archived'),
      icon: faBoxArchive,
    });
  }

  return (
    <View className="-mb-2 gap-1">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SearchField
            label={t('prayer.search')}
            value={filter.query}
            onChangeText={query => onChange({ ...filter, query })}
          />
        </View>
        <IconButton
          icon={faSliders}
          label={t('prayer.settings')}
          onPress={() => navigation.navigate(ROUTES.prayerSettings)}
        />
      </View>
      {(shelves.length > 1 || filter.shelf !== 'all') && (
        <ChipStrip label={t('prayer.show')}>
          {shelves.map(({ id, name, icon }) => (
            <Chip
              key={id}
              label={name}
              icon={icon}
              chosen={id === filter.shelf}
              onPress={() => onChange({ ...filter, shelf: id })}
            />
          ))}
        </ChipStrip>
      )}
      {cards.some(
        card => card.listId === filter.shelf && card.status === 'active',
      ) && (
        <Button
          compact
          kind="secondary"
          icon={faPlay}
          label={t('prayer.prayList')}
          onPress={() =>
            navigation.navigate(ROUTES.guidedPrayer, { listId: filter.shelf })
          }
        />
      )}
    </View>
  );
};

export default CardFilter;
