import { faBrain } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import GoneScreen from '../../../components/common/GoneScreen';
import { useRecord } from '../../../context/useRecords.js';

/** Gives `screen` the verse that `id` names, or says that it is gone. */
const WithVerse = ({ id, screen: Content }) => {
  const { t } = useTranslation();
  const verse = useRecord('memoryVerses', id);

  return verse === null ? (
    <GoneScreen
      heading={t('memory.title')}
      icon={faBrain}
      title={t('memory.goneTitle')}
      text={t('memory.goneText')}
    />
  ) : (
    verse && <Content verse={verse} />
  );
};

export default WithVerse;
