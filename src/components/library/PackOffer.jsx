import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import Text from '../common/Text';
import CatalogError from './CatalogError';
import PackRow from './PackRow';
import { usePackList } from './usePackList.js';

const PackOffer = ({ id }) => {
  const { t } = useTranslation();
  const isUnpacking = useStore(useApp().library, state => state.isUnpacking);
  const { catalog, packs } = usePackList();
  const pack = packs[id];

  if (catalog.isPending || (isUnpacking && pack?.bundled)) {
    return <Skeleton rows={1} />;
  }
  if (!pack && catalog.isError) {
    return <CatalogError catalog={catalog} text={t('errors.packMissing')} />;
  }
  if (!pack || pack.status === 'missing') {
    return (
      <Banner title={t('library.notOffered')} text={t('library.howToAdd')} />
    );
  }
  return (
    <Card flush className="px-4 pb-3 pt-1">
      <PackRow pack={pack} />
      <Text variant="small" tone="inkSoft">
        {t('library.needed')}
      </Text>
    </Card>
  );
};

export default PackOffer;
