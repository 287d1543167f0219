import { faSeedling } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { ROUTES } from '../../../constants/routes.js';
import { useRecord } from '../../../context/useRecords.js';

/** Offers the Learn steps for a verse that has never been reviewed. */
const LearnFirst = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    useRecord('memoryVerses', id)?.interval === 0 && (
      <Button
        kind="quiet"
        icon={faSeedling}
        label={t('memory.learn.first')}
        onPress={() => navigation.navigate(ROUTES.learnVerse, { id })}
      />
    )
  );
};

export default LearnFirst;
