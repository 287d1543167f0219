import { useTranslation } from 'react-i18next';
import PackNeeded from '../../../components/PackNeeded';
import ErrorState from '../../../components/common/ErrorState';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import StartPlanSheet from '../../../components/plans/StartPlanSheet';
import {
  useInstalledPacks,
  usePackQuery,
} from '../../../context/useLibrary.js';
import { describeDay } from '../../../rules/plans/describeReadings.js';
import { TEMPLATES, readTemplate } from '../../../rules/plans/templates.js';

const TemplateSheet = ({ id, onClose }) => {
  const { t } = useTranslation();
  const { pack } = TEMPLATES[id];
  const installed = useInstalledPacks();
  const isAtHand = !pack || pack in installed;
  const {
    data: plan,
    error,
    refetch,
  } = usePackQuery(
    pack,
    ['template', id],
    library => readTemplate(library, id),
    {
      enabled: isAtHand,
    },
  );
  const title = t(`plans.templates.${id}.title`);

  if (error || !isAtHand) {
    return (
      <Sheet title={title} onClose={onClose}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <PackNeeded id={pack} />
        )}
      </Sheet>
    );
  }
  return (
    plan && (
      <StartPlanSheet title={title} plan={plan} onClose={onClose}>
        <Text tone="inkSoft">{t(`plans.templates.${id}.about`)}</Text>
        <Text variant="label" tone="leaf" className="mb-1">
          {describeDay({ dayIndex: 0, refs: plan.days[0] }, t)}
        </Text>
      </StartPlanSheet>
    )
  );
};

export default TemplateSheet;
