import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import VaultGate from '../../components/VaultGate';
import Card from '../../components/common/Card';
import ErrorState from '../../components/common/ErrorState';
import Header from '../../components/common/Header';
import Icon from '../../components/common/Icon';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useVersePassage } from '../../components/memory/useVersePassage.js';
import { useRecord } from '../../context/useRecords.js';
import { Refusal } from '../../rules/Refusal.js';
import RecordingControls from './components/RecordingControls';

const RecordVoice = ({ route }) => {
  const { t } = useTranslation();
  const verse = useRecord('memoryVerses', route.params.id);
  const passage = useVersePassage(verse);
  const title = t('listening.record.title');

  return (
    <VaultGate title={title}>
      <Screen
        column="form"
        header={<Header title={title} />}
        pinsFooter
        footer={verse && <RecordingControls verse={verse} />}
      >
        {verse === null && (
          <ErrorState error={new Refusal('listening.errors.verseGone')} />
        )}
        {verse && (
          <>
            <Card large className="gap-2" tabIndex={0}>
              <Text variant="section" level={2}>
                {passage}
              </Text>
              <Text variant="recall">{verse.text}</Text>
            </Card>
            <View className="flex-row items-center justify-center gap-2">
              <Icon icon={faLock} size={12} tone="inkFaint" />
              <Text variant="caption" tone="inkSoft" className="shrink">
                {t('listening.record.sealed')}
              </Text>
            </View>
          </>
        )}
      </Screen>
    </VaultGate>
  );
};

export default RecordVoice;
