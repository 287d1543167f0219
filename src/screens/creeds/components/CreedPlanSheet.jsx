import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StepperRow from '../../../components/common/StepperRow';
import StartPlanSheet from '../../../components/plans/StartPlanSheet';
import { creedDays } from '../../../rules/creeds/creedDays.js';

const MOST_A_DAY = 10;
const MOST_REPEATS = 60;

/** A long document is read a few units a day; a short creed is said whole each day. */
const CreedPlanSheet = ({ creed, onClose }) => {
  const { t } = useTranslation();
  const isShort = creed.unitCount === 1;
  const [pace, setPace] = useState(isShort ? 7 : 1);

  return (
    <StartPlanSheet
      title={creed.title}
      plan={{ type: 'creed', days: creedDays(creed, pace) }}
      onClose={onClose}
    >
      <StepperRow
        label={t(`creeds.pace.${creed.noun}`)}
        value={pace}
        min={1}
        max={isShort ? MOST_REPEATS : MOST_A_DAY}
        onChange={setPace}
      />
    </StartPlanSheet>
  );
};

export default CreedPlanSheet;
