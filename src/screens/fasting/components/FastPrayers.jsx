import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import ListCard from '../../../components/common/ListCard';
import SectionTitle from '../../../components/common/SectionTitle';
import CardMark from '../../../components/prayer/CardMark';
import { useLinkedCards } from '../../../components/prayer/useLinkedCards.js';
import { ROUTES } from '../../../constants/routes.js';

const FastPrayers = ({ ids }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cards = useLinkedCards(ids);
  const active = cards.filter(card => card.status === 'active');

  return (
    cards.length > 0 && (
      <View className="gap-3">
        <SectionTitle title={t('prayer.linked.title')}>
          {active.length > 0 && (
            <Button
              compact
              icon={faHandsPraying}
              label={t('fasting.prayNow')}
              onPress={() =>
                navigation.navigate(ROUTES.guidedPrayer, {
                  ids: active.map(card => card.id).join(),
                })
              }
            />
          )}
        </SectionTitle>
        {cards.map(card => (
          <ListCard
            key={card.id}
            leading={<CardMark card={card} />}
            title={card.title}
            detail={
              active.includes(card)
                ? card.body
                : t(`prayer.statuses.${card.status}`)
            }
            onPress={() =>
              navigation.navigate(ROUTES.prayerCard, { id: card.id })
            }
          />
        ))}
      </View>
    )
  );
};

export default FastPrayers;
