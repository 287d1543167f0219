import {
  faBookBible,
  faFolder,
  faPuzzlePiece,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import RecordVoiceRow from '../../../components/listening/RecordVoiceRow';
import { ROUTES } from '../../../constants/routes.js';
import CollectionsSheet from './CollectionsSheet';

const VerseActions = ({ verse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFiling, setIsFiling] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon={faPuzzlePiece}
          label={t('memory.games.play')}
          onPress={() => navigation.navigate(ROUTES.games, { id: verse.id })}
        />
        <RecordVoiceRow verse={verse} />
        <Row
          icon={faBookBible}
          label={t('memory.readInContext')}
          onPress={() =>
            navigation.navigate(ROUTES.passage, { passage: verse.ref })
          }
        />
        <Row
          icon={faFolder}
          label={t('memory.collections.title')}
          value={verse.collections.join(', ')}
          onPress={() => setIsFiling(true)}
        />
      </RowGroup>
      {isFiling && (
        <CollectionsSheet verse={verse} onClose={() => setIsFiling(false)} />
      )}
    </>
  );
};

export default VerseActions;
