import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BackButton from '../../../components/common/BackButton';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';
import Tick from '../../../components/common/Tick';
import { CARD_KINDS } from '../../../rules/prayer/cardRows.js';
import CardFinder from './CardFinder';

const DestinationSheet = ({ item, cards, onChange, onClose }) => {
  const { t } = useTranslation();
  const [isFindingCard, setIsFindingCard] = useState(false);
  const chosen = item.isKept ? item.to : 'skip';
  const destinations = [
    item.repeats && 'twin',
    ...CARD_KINDS,
    cards.length > 0 && 'card',
    'skip',
  ].filter(Boolean);

  const settle = fields => {
    onChange(fields);
    onClose();
  };
  const choose = to => {
    if (to === 'card') {
      setIsFindingCard(true);
    } else {
      settle(to === 'skip' ? { isKept: false } : { isKept: true, to });
    }
  };

  return (
    <Sheet
      title={item.title}
      leading={
        isFindingCard && (
          <BackButton kind="well" onPress={() => setIsFindingCard(false)} />
        )
      }
      onClose={onClose}
    >
      {isFindingCard ? (
        <CardFinder
          cards={cards}
          onChoose={card => settle({ isKept: true, to: 'card', card })}
        />
      ) : (
        <View role="radiogroup" aria-label={item.title}>
          {destinations.map(to => (
            <Row
              key={to}
              role="radio"
              aria-checked={to === chosen}
              label={t(`prayerImport.destinations.${to}`)}
              detail={to === 'card' && to === chosen && item.card.title}
              trailing={<Tick isOn={to === chosen} />}
              onPress={() => choose(to)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

export default DestinationSheet;
