import { faBullseye, faRepeat } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/common/ChoiceRow';
import RowGroup from '../../../components/common/RowGroup';
import StepperRow from '../../../components/common/StepperRow';
import Text from '../../../components/common/Text';
import { GOALS, PATTERNS } from '../../../rules/memory/scheduler.js';

/** The pattern and accuracy goal of one verse, or of new ones. */
const RoutineRows = ({
  title,
  routine: { pattern, accuracyGoal },
  onChange,
}) => {
  const { t } = useTranslation();

  return (
    <>
      <RowGroup title={title}>
        <ChoiceRow
          icon={faRepeat}
          label={t('memory.settings.pattern')}
          options={PATTERNS.map(value => ({
            value,
            label: t(`memory.patterns.${value}.title`),
            detail: t(`memory.patterns.${value}.text`),
          }))}
          value={pattern}
          onChange={value => onChange({ pattern: value })}
        />
        <StepperRow
          icon={faBullseye}
          label={t('memory.settings.goal')}
          value={accuracyGoal}
          text={t('common.percent', { value: accuracyGoal })}
          step={5}
          {...GOALS}
          onChange={value => onChange({ accuracyGoal: value })}
        />
      </RowGroup>
      <Text variant="small" tone="inkSoft" className="px-1">
        {t(`memory.patterns.${pattern}.text`)}{' '}
        {t('memory.settings.goalText', { value: accuracyGoal })}
      </Text>
    </>
  );
};

export default RoutineRows;
