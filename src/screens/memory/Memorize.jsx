import { faBookBible, faBrain } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useColumn } from '../../components/common/useColumn.js';
import { TABS } from '../../constants/routes.js';
import { useRecords } from '../../context/useRecords.js';
import { bySoonestDue } from '../../rules/memory/scheduler.js';
import DueSummary from './components/DueSummary';
import VerseCard from './components/VerseCard';

const Memorize = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content } = useColumn('list');
  const records = useRecords('memoryVerses');
  const verses = useMemo(
    () => records && [...records].sort(bySoonestDue),
    [records],
  );

  return (
    <Screen
      column="list"
      scrolls={false}
      header={<Header root title={t('memory.title')} />}
    >
      {verses && (
        <FlashList
          data={verses}
          keyExtractor={verse => verse.id}
          renderItem={({ item }) => <VerseCard verse={item} />}
          contentContainerStyle={content}
          ListHeaderComponent={
            verses.length > 0 ? <DueSummary verses={verses} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={faBrain}
              title={t('memory.emptyTitle')}
              text={t('memory.emptyText')}
            >
              <Button
                icon={faBookBible}
                label={t('memory.openBible')}
                onPress={() => navigation.navigate(TABS.bible)}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
};

export default Memorize;
