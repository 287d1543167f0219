import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { usePackList } from '../../components/library/usePackList.js';
import { intoSections, listCredits } from '../../rules/packs/catalog.js';
import { APP_CREDITS } from './appCredits.js';
import CreditGroup from './components/CreditGroup';

const Credits = () => {
  const { t, i18n } = useTranslation();
  const built = Object.values(usePackList().packs).filter(
    pack => pack.credits?.length > 0,
  );

  return (
    <Screen column="list" header={<Header title={t('library.credits')} />}>
      <Text tone="inkSoft">{t('library.thanks')}</Text>
      {intoSections(built, i18n.language).map(({ name, packs }) => (
        <CreditGroup
          key={name}
          title={t(`library.sections.${name}`)}
          credits={listCredits(packs)}
        />
      ))}
      <CreditGroup title={t('library.sections.app')} credits={APP_CREDITS} />
    </Screen>
  );
};

export default Credits;
