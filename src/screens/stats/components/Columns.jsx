import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/common/Text';

/** A column chart of `[{name, label, percent}]`, each with its number. A null percent is a gap. */
const Columns = ({ label, columns }) => {
  const { t } = useTranslation();

  return (
    <View role="list" aria-label={label} className="flex-row">
      {columns.map(({ name, label: foot, percent }) => {
        const value =
          percent !== null && t('common.percent', { value: percent });
        return (
          <View
            key={name}
            accessible
            role="listitem"
            aria-label={`${name}: ${value || t('stats.noData')}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="tab" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {columns.length > 7 ? (percent ?? '–') : value || '–'}
            </Text>
            <View className="h-24 w-3/5 max-w-7 justify-end overflow-hidden rounded-md bg-well">
              <View
                className="rounded-md bg-leaf"
                style={{ height: `${percent ?? 0}%` }}
              />
            </View>
            <Text
              variant="tab"
              tone="inkSoft"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {foot}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

export default Columns;
