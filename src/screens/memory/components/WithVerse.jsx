import { faBrain } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import { useRecord } from '../../../context/useRecords.js';

/** Gives `screen` the verse that `id` names, or says that it is gone. */
const WithVerse = ({ id, screen: Content }) => {
  const { t } = useTranslation();
  const verse = useRecord('memoryVerses', id);

  return verse === null ? (
    <Screen column="form" header={<Header title={t('memory.title')} />}>
      <EmptyState
        icon={faBrain}
        title={t('memory.goneTitle')}
        text={t('memory.goneText')}
      />
    </Screen>
  ) : (
    verse && <Content verse={verse} />
  );
};

export default WithVerse;
