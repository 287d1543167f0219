import { useTranslation } from 'react-i18next';
import ChoiceSheet from '../../../components/common/ChoiceSheet';
import Sheet from '../../../components/common/Sheet';
import CreedsPending from '../../../components/creeds/CreedsPending';
import { useCreedsQuery } from '../../../components/creeds/useCreeds.js';
import { listCreeds } from '../../../rules/creeds/readCreeds.js';
import { NO_CATECHISM } from '../../../rules/worship/order.js';

const CatechismSheet = props => {
  const { t } = useTranslation();
  const query = useCreedsQuery(['contents'], listCreeds);
  const title = t('worship.parts.catechism');

  if (!query.data) {
    return (
      <Sheet title={title} onClose={props.onClose}>
        <CreedsPending query={query} />
      </Sheet>
    );
  }
  const catechisms = query.data
    .filter(creed => creed.kind === 'catechism')
    .map(creed => ({
      value: creed.id,
      label: creed.title,
      detail: t('worship.questionCount', { count: creed.unitCount }),
    }));

  return (
    <ChoiceSheet
      title={title}
      options={[
        ...catechisms,
        { value: NO_CATECHISM, label: t('worship.noCatechism') },
      ]}
      {...props}
    />
  );
};

export default CatechismSheet;
