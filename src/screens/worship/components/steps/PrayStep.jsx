import { useTranslation } from 'react-i18next';
import VaultGate from '../../../../components/VaultGate';
import Card from '../../../../components/common/Card';
import SectionTitle from '../../../../components/common/SectionTitle';
import PrayerStep from '../../../../components/prayer/PrayerStep';
import { useLinkedCards } from '../../../../components/prayer/useLinkedCards.js';
import Scripture from '../../../../components/scripture/Scripture';
import { LORDS_PRAYER } from '../../../../constants/canon.js';
import Prompts from './Prompts';
import { useTableType } from './useTableType.js';

const PROMPTS = ['thanks', 'sorry', 'please'];

const PrayStep = ({ prefs: { cardIds } }) => {
  const { t } = useTranslation();
  const variant = useTableType();
  const cards = useLinkedCards(cardIds).filter(
    card => card.status === 'active',
  );

  return (
    <>
      <Prompts
        prompts={PROMPTS.map(name => [
          t(`worship.prayers.${name}.label`),
          t(`worship.prayers.${name}.words`),
        ])}
      />
      {cardIds.length > 0 && (
        <VaultGate inline>
          {cards.map(card => (
            <PrayerStep key={card.id} card={card} variant={variant} />
          ))}
        </VaultGate>
      )}
      <SectionTitle title={t('worship.lordsPrayer')} />
      <Card large>
        <Scripture passage={LORDS_PRAYER} variant={variant} />
      </Card>
    </>
  );
};

export default PrayStep;
