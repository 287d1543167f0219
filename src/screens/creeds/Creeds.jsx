import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import CreedsPending from '../../components/creeds/CreedsPending';
import { useCreedsQuery } from '../../components/creeds/useCreeds.js';
import { listCreeds } from '../../rules/creeds/readCreeds.js';
import CreedResults from './components/CreedResults';
import CreedShelves from './components/CreedShelves';

const Creeds = () => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const words = useDeferredValue(typed);
  const contents = useCreedsQuery(['contents'], listCreeds);

  return (
    <Screen column="list" header={<Header title={t('creeds.title')} />}>
      {contents.data ? (
        <>
          <SearchField
            label={t('creeds.search')}
            value={typed}
            onChangeText={setTyped}
          />
          {words.trim() ? (
            <CreedResults words={words} />
          ) : (
            <CreedShelves creeds={contents.data} />
          )}
        </>
      ) : (
        <CreedsPending query={contents} />
      )}
    </Screen>
  );
};

export default Creeds;
