import { faEye, faEyeSlash } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Text from '../../../../components/common/Text';
import { describeUnits } from '../../../../rules/creeds/unitRefs.js';
import { useTableType } from './useTableType.js';

const CatechismCard = ({ label, unit }) => {
  const { t } = useTranslation();
  const variant = useTableType();
  const [isAnswered, setIsAnswered] = useState(false);

  return (
    <Card large className="gap-3">
      <Text variant="overline" tone="inkSoft">
        {describeUnits([unit.ref], t)} · {label}
      </Text>
      <Text variant="title" level={2} lang="en">
        {unit.question}
      </Text>
      {isAnswered && (
        <Text variant={variant} lang="en">
          {unit.text}
        </Text>
      )}
      <Button
        kind="secondary"
        icon={isAnswered ? faEyeSlash : faEye}
        label={t(isAnswered ? 'worship.hideWords' : 'creeds.showAnswer')}
        onPress={() => setIsAnswered(!isAnswered)}
      />
    </Card>
  );
};

export default CatechismCard;
