import { faHighlighter } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Text from '../../../components/common/Text';
import PackOffer from '../../../components/library/PackOffer';
import Scripture from '../../../components/scripture/Scripture';
import Swatches from '../../../components/scripture/Swatches';
import { useTheme } from '../../../context/ThemeContext';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { useRecords } from '../../../context/useRecords.js';
import { joinHighlights } from '../../../rules/bible/selection.js';
import ColumnList from './ColumnList';

const HighlightList = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highlights = useRecords('highlights');
  const [color, setColor] = useState(null);
  const ranges = useMemo(
    () =>
      highlights &&
      joinHighlights(highlights).filter(
        range => !color || range.color === color,
      ),
    [highlights, color],
  );
  // Highlights come from other devices without their Bibles.
  const installed = useInstalledPacks();
  const lacking = [...new Set(ranges?.map(range => range.translation))].filter(
    id => !installed[id],
  );

  const renderRange = ({ item }) => (
    <Card className="mb-2 gap-2">
      <Scripture
        key={item.id}
        passage={item.ref}
        translation={item.translation}
        variant="scripture"
        numberOfLines={6}
      />
      <View
        className="self-start rounded-full px-2.5 py-1"
        style={{ backgroundColor: colors[item.color] }}
      >
        <Text variant="caption">{t(`bible.colors.${item.color}`)}</Text>
      </View>
    </Card>
  );

  return (
    ranges && (
      <ColumnList
        data={ranges}
        keyExtractor={range => range.id}
        renderItem={renderRange}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-2">
            {highlights.length > 0 && (
              <Swatches value={color} onChange={setColor} />
            )}
            {lacking.map(id => (
              <PackOffer key={id} id={id} />
            ))}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faHighlighter}
            title={t('bible.annotations.noHighlights')}
            text={t('bible.annotations.howToHighlight')}
          />
        }
      />
    )
  );
};

export default HighlightList;
