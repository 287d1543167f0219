import { faBookOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../../context/useFormat.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import ErrorState from '../../common/ErrorState';
import Skeleton from '../../common/Skeleton';
import { useUsualTranslation } from '../../scripture/useUsualTranslation.js';
import { useReaderPrefs } from '../useReaderPrefs.js';

const SwitchToUsual = ({ translation }) => {
  const { t } = useTranslation();
  const [, remember] = useReaderPrefs();
  const usual = useUsualTranslation();
  const name = useInstalledPacks()[usual]?.abbreviation;

  return (
    usual !== translation && (
      <Button
        label={t('bible.switchTo', { translation: name })}
        onPress={() => remember({ translation: usual })}
      />
    )
  );
};

/** Stands in for a chapter that is loading, unreadable, or not in this translation. */
const NoText = ({
  reading: { text, failed, translation, pack, chapter, chapters, go },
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
          <SwitchToUsual translation={translation} />
          <Button
            kind="quiet"
            label={t('bible.goTo', { passage: format.ref(chapters[0]) })}
            onPress={() => go(chapters[0])}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
};

export default NoText;
