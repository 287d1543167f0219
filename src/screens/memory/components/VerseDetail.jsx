import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import { useVerseSource } from '../../../components/memory/useVerseSource.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import FoldedText from './FoldedText';
import OftenMissed from './OftenMissed';
import RoutineRows from './RoutineRows';
import VerseActions from './VerseActions';
import VerseProgress from './VerseProgress';

const VerseDetail = ({ verse }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { memory } = useApp();

  return (
    <>
      <Card large className="gap-3">
        <Text variant="overline" tone="inkSoft">
          {useVerseSource(verse).title}
        </Text>
        <FoldedText text={verse.text} />
      </Card>
      <VerseProgress verse={verse} />
      <OftenMissed verse={verse} />
      <VerseActions verse={verse} />
      <RoutineRows
        title={t('memory.review')}
        routine={verse}
        onChange={fields =>
          memory.setRoutine(verse.id, fields).catch(toast.error)
        }
      />
    </>
  );
};

export default VerseDetail;
