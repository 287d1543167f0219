import { faHeart, faPen } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { ROUTES } from '../../../constants/routes.js';

/** What follows the entries: the empty state, and the way to write for a chosen `day`. */
const Invitation = ({ day, isEmpty }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const button = day && (
    <Button
      kind="secondary"
      icon={faPen}
      label={t('journal.writeForDay')}
      onPress={() => navigation.navigate(ROUTES.journalEditor, { date: day })}
    />
  );

  return isEmpty ? (
    <EmptyState
      icon={faHeart}
      title={t(day ? 'journal.emptyDay' : 'journal.emptyMonth')}
      text={t('journal.emptyText')}
    >
      {button}
    </EmptyState>
  ) : (
    button
  );
};

export default Invitation;
