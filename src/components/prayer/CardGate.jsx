import { faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../context/useRecords.js';
import VaultGate from '../VaultGate';
import EmptyState from '../common/EmptyState';
import Header from '../common/Header';
import Screen from '../common/Screen';

/** Draws `children(card)`, a screen about one card, or says why it cannot. */
const CardGate = ({ id, title, children }) => {
  const { t } = useTranslation();
  const card = useRecord('prayerCards', id);

  return (
    <VaultGate title={title}>
      {card && children(card)}
      {card === null && (
        <Screen column="form" header={<Header title={title} />}>
          <EmptyState
            icon={faHandsPraying}
            title={t('prayer.goneTitle')}
            text={t('prayer.goneText')}
          />
        </Screen>
      )}
    </VaultGate>
  );
};

export default CardGate;
