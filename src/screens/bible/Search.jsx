import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import TranslationPill from '../../components/reader/header/TranslationPill';
import VerseSearch from './components/VerseSearch';

const Search = () => {
  const { t } = useTranslation();

  return (
    <Screen
      column="list"
      scrolls={false}
      header={
        <Header title={t('common.search')}>
          <TranslationPill />
        </Header>
      }
    >
      <VerseSearch />
    </Screen>
  );
};

export default Search;
