import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Text from '../../components/common/Text';
import { useColumn } from '../../components/common/useColumn.js';
import { useRecords } from '../../context/useRecords.js';
import { newestFirst, searchEntries } from '../../rules/journal/entries.js';
import EntryList from './components/EntryList';

const JournalSearch = () => {
  const { t } = useTranslation();
  const { content } = useColumn('list');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const entries = useRecords('journalEntries');
  const sorted = useMemo(() => newestFirst(entries ?? []), [entries]);
  const found = useMemo(() => searchEntries(sorted, query), [sorted, query]);

  return (
    <VaultGate title={t('journal.title')}>
      <Screen
        column="list"
        scrolls={false}
        header={
          <>
            <Header title={t('journal.title')} />
            <SearchField
              autoFocus
              label={t('journal.search')}
              value={typed}
              onChangeText={setTyped}
            />
          </>
        }
      >
        {entries && (
          <EntryList
            entries={found}
            query={query}
            dateStyle="withYear"
            padding={content}
            header={
              <Text
                variant="overline"
                tone="inkSoft"
                aria-live="polite"
                className="mt-2 px-1"
              >
                {t('journal.entries', { count: found.length })}
              </Text>
            }
            footer={
              found.length === 0 && (
                <EmptyState
                  icon={faMagnifyingGlass}
                  title={t(query ? 'journal.noMatch' : 'journal.noEntries')}
                  text={t(query ? 'journal.noMatchText' : 'journal.emptyText')}
                />
              )
            }
          />
        )}
      </Screen>
    </VaultGate>
  );
};

export default JournalSearch;
