import {
  faBoxArchive,
  faChevronDown,
  faListUl,
  faPlus,
  faSeedling,
  faUser,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Checkbox from '../../../components/common/Checkbox';
import Chip from '../../../components/common/Chip';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';

const ICONS = { person: faUser, topic: faSeedling, twin: faPlus, card: faPlus };
const NOTES_SHOWN = 300;

const ItemRow = ({ item, onToggle, onPress }) => {
  const { t } = useTranslation();
  const { title, notes, list, to, card, repeats, isKept, isArchived } = item;
  const destination =
    to === 'card'
      ? t('prayerImport.addTo', { title: card.title })
      : t(`prayerImport.destinations.${to}`);

  return (
    <View className="pb-2">
      <Card flush className="flex-row items-center pl-1">
        <Checkbox
          label={t('prayerImport.include', { title })}
          isOn={isKept}
          onChange={onToggle}
        />
        <Touchable
          onPress={onPress}
          className="flex-1 flex-row items-center gap-2 rounded-2xl py-3 pl-1 pr-4"
        >
          <View className="flex-1">
            <Text variant="item" tone={isKept ? 'ink' : 'inkSoft'}>
              {title}
            </Text>
            {Boolean(notes) && (
              <Text variant="small" tone="inkSoft" numberOfLines={2}>
                {notes.slice(0, NOTES_SHOWN).replace(/\n+/g, ' · ')}
              </Text>
            )}
            <View className="mt-1.5 flex-row flex-wrap gap-1.5">
              {[
                isKept
                  ? { tone: 'leaf', icon: ICONS[to], label: destination }
                  : { label: t('prayerImport.destinations.skip') },
                repeats && {
                  tone: 'amber',
                  label: t(`prayerImport.repeats.${repeats}`),
                },
                list && { icon: faListUl, label: list },
                isArchived && {
                  icon: faBoxArchive,
                  label: t('prayer.statuses.archived'),
                },
              ].map(
                (chip, index) =>
                  chip && (
                    <View key={index} className="max-w-full">
                      <Chip {...chip} />
                    </View>
                  ),
              )}
            </View>
          </View>
          <Icon icon={faChevronDown} size={14} tone="inkFaint" />
        </Touchable>
      </Card>
    </View>
  );
};

export default ItemRow;
