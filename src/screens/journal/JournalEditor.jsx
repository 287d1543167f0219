import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import { dayField } from '../../rules/fields.js';
import EntryForm from './components/EntryForm';
import { useEntry } from './components/useEntry.js';

const SavedEntryForm = ({ id, month }) => {
  const entry = useEntry({ id, month });
  return entry !== undefined && <EntryForm name={id} entry={entry} />;
};

/** Edits the entry `{id, month}`, or writes a new one for `{date}` or else today. */
const JournalEditor = ({ route }) => {
  const { t } = useTranslation();
  const { id, month, date } = route.params ?? {};

  return (
    <VaultGate closes title={t('journal.title')}>
      {id ? (
        <SavedEntryForm id={id} month={month} />
      ) : (
        <EntryForm name={date ?? 'new'} date={dayField.safeParse(date).data} />
      )}
    </VaultGate>
  );
};

export default JournalEditor;
