import { faPlus, faSliders } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { useColumn } from '../../components/common/useColumn.js';
import { useCanSplit } from '../../components/split/useCanSplit.js';
import { ROUTES } from '../../constants/routes.js';
import { LAYOUT } from '../../constants/tokens.js';
import { useLayout } from '../../context/useLayout.js';
import { useRecords } from '../../context/useRecords.js';
import NoVerses from './components/NoVerses';
import SideBySide from './components/SideBySide';
import VerseList from './components/VerseList';

const Memorize = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useLayout();
  const { content } = useColumn();
  const canSplit = useCanSplit();
  const verses = useRecords('memoryVerses');
  // Kept here to outlast a narrow window, as when a tablet is turned and turned back.
  const [chosenId, setChosenId] = useState(null);
  const isEmpty = verses?.length === 0;
  const openVerse = useCallback(
    id => navigation.navigate(ROUTES.memoryVerse, { id }),
    [navigation],
  );

  const list = canSplit ? (
    <SideBySide verses={verses} chosenId={chosenId} onChoose={setChosenId} />
  ) : (
    <VerseList
      verses={verses}
      columns={width / fontScale >= LAYOUT.tabletFrom ? 2 : 1}
      padding={content}
      onOpen={openVerse}
    />
  );

  return (
    <Screen
      scrolls={isEmpty}
      header={
        <Header root title={t('memory.title')}>
          <IconButton
            icon={faSliders}
            label={t('memory.settings.title')}
            onPress={() => navigation.navigate(ROUTES.memorySettings)}
          />
          <IconButton
            kind="leaf"
            icon={faPlus}
            label={t('memory.add.title')}
            onPress={() => navigation.navigate(ROUTES.addVerse)}
          />
        </Header>
      }
    >
      {isEmpty ? <NoVerses /> : verses && list}
    </Screen>
  );
};

export default Memorize;
