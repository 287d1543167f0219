import {
  faMicrophone,
  faMicrophoneSlash,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { formatLength } from '../../rules/listening/formatLength.js';
import Row from '../common/Row';
import Text from '../common/Text';
import { useMicrophone } from './useMicrophone.js';

/** Leads to a verse's recording. One that exists can be heard without the microphone. */
const RecordVoiceRow = ({ verse: { id, recordingKey, recordingMs } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useMicrophone().isDenied && !recordingKey;

  return (
    <View>
      <Row
        icon={isDisabled ? faMicrophoneSlash : faMicrophone}
        label={t(
          recordingKey ? 'listening.myRecording' : 'listening.record.title',
        )}
        value={recordingKey && formatLength(recordingMs / 1000)}
        disabled={isDisabled}
        onPress={() => navigation.navigate(ROUTES.recordVoice, { id })}
      />
      {isDisabled && (
        <Text variant="small" tone="inkSoft" className="pb-3">
          {t('listening.record.denied')}
        </Text>
      )}
    </View>
  );
};

export default RecordVoiceRow;
