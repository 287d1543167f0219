import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Segments from '../../components/common/Segments';
import HighlightList from './components/HighlightList';
import NoteList from './components/NoteList';

const LISTS = { highlights: HighlightList, notes: NoteList };

const Annotations = () => {
  const { t } = useTranslation();
  const [shown, setShown] = useState('highlights');
  const List = LISTS[shown];
  const title = t('bible.annotations.title');
  const options = Object.keys(LISTS).map(value => ({
    value,
    label: t(`bible.annotations.${value}`),
  }));

  return (
    <Screen
      column="list"
      scrolls={false}
      header={
        <>
          <Header title={title} />
          <Segments
            label={title}
            options={options}
            value={shown}
            onChange={setShown}
          />
        </>
      }
    >
      <List />
    </Screen>
  );
};

export default Annotations;
