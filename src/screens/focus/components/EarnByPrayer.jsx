import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import PrayerStep from '../../../components/prayer/PrayerStep';
import Scripture from '../../../components/scripture/Scripture';
import { LORDS_PRAYER } from '../../../constants/canon.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../context/useRecords.js';
import { longestWaiting } from '../../../rules/prayer/rotation.js';

/** The card that has waited longest, or the Lord's Prayer for someone with none. */
const EarnByPrayer = ({ header, onDone }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { prayer } = useApp();
  const cards = useRecords('prayerCards');
  if (!cards) {
    return <Screen column="reading" header={header} />;
  }
  const [card] = longestWaiting(cards);

  const finish = () => {
    if (card) {
      prayer.markPrayed(card.id).catch(toast.error);
    }
    onDone();
  };

  return (
    <Screen
      column="reading"
      header={header}
      footer={
        <Button
          icon={faHandsPraying}
          label={t('focus.earn.amen')}
          onPress={finish}
        />
      }
    >
      <Text tone="inkSoft">
        {t(card ? 'focus.earn.prayCard' : 'focus.earn.noCards')}
      </Text>
      {card ? (
        <PrayerStep card={card} />
      ) : (
        <Card large>
          <Scripture passage={LORDS_PRAYER} />
        </Card>
      )}
    </Screen>
  );
};

export default EarnByPrayer;
