import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Chip from '../../../components/common/Chip';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import CardMark from '../../../components/prayer/CardMark';
import { useFormat } from '../../../context/useFormat.js';
import { useLayout } from '../../../context/useLayout.js';

// More than fits on a line; a note can be very long.
const PREVIEW_CHARACTERS = 160;

const CardRow = ({ card, isChosen, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped } = useLayout();
  const [passage] = card.verseRefs;
  const tag =
    card.status === 'active'
      ? passage && format.ref(passage)
      : t(`prayer.statuses.${card.status}`);

  return (
    <Card flush chosen={isChosen} className="mb-2">
      <Touchable
        aria-current={isChosen}
        onPress={onPress}
        className="flex-row items-center gap-3 rounded-2xl p-3"
      >
        {!isCramped && <CardMark card={card} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="item" className="shrink">
              {card.title}
            </Text>
            {tag && <Chip label={tag} />}
          </View>
          {Boolean(card.body) && (
            <Text variant="small" tone="inkSoft" numberOfLines={1}>
              {card.body.slice(0, PREVIEW_CHARACTERS)}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
};

export default CardRow;
