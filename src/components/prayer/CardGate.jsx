import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../context/useRecords.js';
import VaultGate from '../VaultGate';
import GoneScreen from '../common/GoneScreen';

/** Draws `children(card)`, a screen about one card, or says why it cannot. */
const CardGate = ({ id, title, children }) => {
  const { t } = useTranslation();
  const card = useRecord('prayerCards', id);

  return (
    <VaultGate title={title}>
      {card && children(card)}
      {card === null && (
        <GoneScreen
          heading={title}
          icon={faHandsPraying}
          title={t('prayer.goneTitle')}
          text={t('prayer.goneText')}
        />
      )}
    </VaultGate>
  );
};

export default CardGate;
