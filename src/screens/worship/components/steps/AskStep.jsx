import { useTranslation } from 'react-i18next';
import Card from '../../../../components/common/Card';
import Scripture from '../../../../components/scripture/Scripture';
import { questionsOn } from '../../../../rules/worship/questions.js';
import Prompts from './Prompts';

const AskStep = ({ order }) => {
  const { t } = useTranslation();

  return (
    <>
      <Prompts
        prompts={questionsOn(order.passage).map(({ step, key }) => [
          t(`worship.askSteps.${step}`),
          t(key),
        ])}
      />
      <Card large>
        <Scripture passage={order.passage} />
      </Card>
    </>
  );
};

export default AskStep;
