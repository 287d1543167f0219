import { faBookOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../../context/useFormat.js';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import ErrorState from '../../common/ErrorState';
import Skeleton from '../../common/Skeleton';

/** Stands in for a chapter that is loading, unreadable, or not in this translation. */
const NoText = ({
  reading: { text, failed, pack, chapter, chapters, go },
  frame,
}) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ScrollView contentContainerStyle={frame}>
      {failed && <ErrorState error={failed.error} onRetry={failed.refetch} />}
      {!failed && !text && <Skeleton rows={10} height={24} />}
      {text && (
        <EmptyState
          icon={faBookOpen}
          title={pack?.title}
          text={t('bible.lacksChapter', { passage: format.ref(chapter) })}
        >
          <Button
            label={t('bible.goTo', { passage: format.ref(chapters[0]) })}
            onPress={() => go(chapters[0])}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
};

export default NoText;
