import { useTranslation } from 'react-i18next';
import CatechismCard from './CatechismCard';

const CatechismStep = ({ order: { catechism } }) => {
  const { t } = useTranslation();

  return (
    <>
      <CatechismCard label={catechism.title} unit={catechism.present} />
      {catechism.previous && (
        <CatechismCard label={t('worship.review')} unit={catechism.previous} />
      )}
    </>
  );
};

export default CatechismStep;
