import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Header from '../../components/common/Header';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import CatalogError from '../../components/library/CatalogError';
import PackRow from '../../components/library/PackRow';
import { usePackList } from '../../components/library/usePackList.js';
import { ROUTES } from '../../constants/routes.js';
import { intoSections, isAudio } from '../../rules/packs/catalog.js';
import RemoveDialog from './components/RemoveDialog';
import StorageSummary from './components/StorageSummary';

const Downloads = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { catalog, packs } = usePackList();
  const [leaving, setLeaving] = useState(null);
  // Narration is downloaded book by book, on a screen of its own.
  const texts = Object.values(packs).filter(pack => !isAudio(pack));

  return (
    <Screen column="list" header={<Header title={t('library.title')} />}>
      <StorageSummary />
      {catalog.isError && (
        <CatalogError catalog={catalog} text={t('library.offline')} />
      )}
      {catalog.data?.missing.length > 0 && (
        <Banner title={t('library.someMissing')} text={t('library.howToAdd')} />
      )}
      {intoSections(texts, i18n.language).map(section => (
        <RowGroup
          key={section.name}
          title={t(`library.sections.${section.name}`)}
        >
          {section.packs.map(pack => (
            <PackRow key={pack.id} pack={pack} onRemove={setLeaving} />
          ))}
        </RowGroup>
      ))}
      {catalog.isPending && <Skeleton />}
      <RowGroup>
        <Row
          icon={faScaleBalanced}
          label={t('library.credits')}
          onPress={() => navigation.navigate(ROUTES.credits)}
        />
      </RowGroup>
      {leaving && (
        <RemoveDialog pack={leaving} onClose={() => setLeaving(null)} />
      )}
    </Screen>
  );
};

export default Downloads;
