import { faMicrophone, faStop } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { formatLength } from '../../../rules/listening/formatLength.js';

const RecordButton = ({
  recorder: { isRecording, elapsedMs, stop },
  disabled,
  onStart,
}) => {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-3">
      <Text
        variant={isRecording ? 'title' : 'small'}
        tone={isRecording ? 'ink' : 'inkSoft'}
        className="text-center"
      >
        {isRecording
          ? formatLength(elapsedMs / 1000)
          : t('listening.record.hint')}
      </Text>
      <Touchable
        label={t(
          isRecording ? 'listening.record.stop' : 'listening.record.start',
        )}
        disabled={disabled}
        onPress={isRecording ? stop : onStart}
        className={`h-[72px] w-[72px] items-center justify-center rounded-full ${isRecording ? 'bg-alarm' : 'bg-leaf'}`}
      >
        <Icon
          icon={isRecording ? faStop : faMicrophone}
          size={26}
          tone="onFill"
        />
      </Touchable>
    </View>
  );
};

export default RecordButton;
