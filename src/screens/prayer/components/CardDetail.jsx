import {
  faBoxArchive,
  faDove,
  faHandsPraying,
  faRotateLeft,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import RequestCard from '../../../components/groups/RequestCard';
import PrayerStep from '../../../components/prayer/PrayerStep';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import CardActions from './CardActions';
import CardFacts from './CardFacts';

const CardDetail = ({ card, onDeleting }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const { prayer, groups } = useApp();
  const origin = useStore(groups, state =>
    state.inbox.find(({ id }) => id === card.requestId),
  );

  return (
    <>
      {card.answeredOn && (
        <Banner
          tone="leaf"
          icon={faDove}
          title={t('prayer.answeredOn', {
            date: format.day(card.answeredOn, 'withYear'),
          })}
          text={card.answerNote || null}
        />
      )}
      {card.status === 'archived' && (
        <Banner icon={faBoxArchive} text={t('prayer.isArchived')} />
      )}
      <PrayerStep card={card} />
      {card.status === 'active' ? (
        <Button
          icon={faHandsPraying}
          label={t('prayer.prayNow')}
          onPress={() =>
            navigation.navigate(ROUTES.guidedPrayer, { ids: card.id })
          }
        />
      ) : (
        <Button
          kind="secondary"
          icon={faRotateLeft}
          label={t('prayer.reopen')}
          onPress={() => prayer.reopen(card.id).catch(toast.error)}
        />
      )}
      {origin && <RequestCard request={origin} isOnCard />}
      <CardActions card={card} onDeleting={onDeleting} />
      <CardFacts card={card} />
    </>
  );
};

export default CardDetail;
