import {
  faDownload,
  faMicrophone,
  faStop,
} from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { downloadLanguage } from '../../device/recognition';
import { gradeSpeech } from '../../rules/memory/speaking.js';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Instruction from './Instruction';
import RecallCard from './RecallCard';
import RecallText from './RecallText';
import { useListening } from './useListening.js';

// Enough of a long transcript to follow, with the stop button still in view.
const SHOWN_WORDS = 30;

const SpokenRecall = ({ heading, words, speech, onFinish }) => {
  const { t } = useTranslation();
  const { isListening, heard, error, start, stop } = useListening(speech);
  const download = useMutation({
    mutationFn: () => downloadLanguage(speech.locale),
    onSettled: () => speech.recheck(),
  });

  const toggle = useMutation({
    mutationFn: async () => {
      const transcript = await (isListening ? stop() : start());
      // Silence is a microphone's failure, not the user's, so it is not graded.
      if (transcript) {
        onFinish(gradeSpeech(words, transcript, speech.language));
      }
    },
  });

  return (
    <>
      <RecallCard heading={heading}>
        {heard ? (
          <Text variant="recall" tone="inkSoft">
            {heard.split(' ').slice(-SHOWN_WORDS).join(' ')}
          </Text>
        ) : (
          <RecallText words={words} position={0} />
        )}
      </RecallCard>
      <ErrorBanner error={error ?? toggle.error ?? download.error} />
      {speech.status === 'needsDownload' ? (
        <Banner
          icon={faDownload}
          text={t('memory.speech.needsDownload')}
          action={
            <Button
              kind="amber"
              compact
              label={t('memory.speech.download')}
              busy={download.isPending}
              onPress={download.mutate}
            />
          }
        />
      ) : (
        <>
          <Touchable
            label={t(
              isListening ? 'memory.speech.stop' : 'memory.speech.start',
            )}
            disabled={!speech.status || toggle.isPending}
            onPress={toggle.mutate}
            className="mt-2 self-center rounded-full"
          >
            <View
              className={`h-[72px] w-[72px] items-center justify-center rounded-full ${isListening ? 'bg-alarm' : 'bg-leaf'}`}
            >
              <Icon
                icon={isListening ? faStop : faMicrophone}
                size={26}
                tone="onFill"
              />
            </View>
          </Touchable>
          <Instruction
            title={t(
              isListening ? 'memory.speech.listening' : 'memory.prompts.speak',
            )}
            text={t(
              isListening
                ? 'memory.speech.takeYourTime'
                : 'memory.speech.private',
            )}
          />
        </>
      )}
    </>
  );
};

export default SpokenRecall;
