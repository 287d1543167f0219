import { faHeart, faPen, faTrash } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { monthOf } from '../../rules/days.js';
import WholePhoto from './components/WholePhoto';
import { useEntry } from './components/useEntry.js';

const JournalEntry = ({ route }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const { journal } = useApp();
  const entry = useEntry(route.params);

  const edit = () =>
    navigation.navigate(ROUTES.journalEditor, {
      id: entry.id,
      month: monthOf(entry.date),
    });

  const remove = async () => {
    navigation.goBack();
    toast.undoable(t('journal.deleted'), await journal.remove(entry.id));
  };

  const header = entry ? (
    <Header
      overline={entry.date.slice(0, 4)}
      title={format.day(entry.date, 'full')}
    >
      <IconButton icon={faPen} label={t('journal.editEntry')} onPress={edit} />
    </Header>
  ) : (
    <Header title={t('journal.title')} />
  );

  return (
    <VaultGate title={t('journal.title')}>
      <Screen column="reading" header={header}>
        {entry === null && (
          <EmptyState
            icon={faHeart}
            title={t('journal.gone')}
            text={t('journal.goneText')}
          />
        )}
        {entry && (
          <>
            {Boolean(entry.prompt) && (
              <Text variant="section" tone="leaf" level={2}>
                {entry.prompt}
              </Text>
            )}
            {Boolean(entry.body) && (
              <Text variant="reading" selectable>
                {entry.body}
              </Text>
            )}
            {entry.photoKeys.map((key, index) => (
              <WholePhoto key={key} mediaKey={key} number={index + 1} />
            ))}
            <Button
              kind="quietAlarm"
              icon={faTrash}
              label={t('journal.deleteEntry')}
              onPress={() => remove().catch(toast.error)}
              className="mt-auto"
            />
          </>
        )}
      </Screen>
    </VaultGate>
  );
};

export default JournalEntry;
