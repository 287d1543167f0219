import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';
import Button from '../common/Button';

/** Says that the server's list of packs could not be read, and offers to ask again. */
const CatalogError = ({ catalog, text }) => {
  const { t } = useTranslation();

  return (
    <Banner
      text={text}
      action={
        <Button
          compact
          kind="amber"
          label={t('common.retry')}
          busy={catalog.isFetching}
          onPress={() => catalog.refetch()}
        />
      }
    />
  );
};

export default CatalogError;
