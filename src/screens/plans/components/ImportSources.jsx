import {
  faFileLines,
  faHourglassHalf,
  faImage,
} from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import CameraButton from '../../../components/common/CameraButton';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Text from '../../../components/common/Text';
import { pickPhoto } from '../../../device/pickPhoto';
import { pickText } from '../../../device/pickText';
import { recognizeText } from '../../../device/recognizeText';

/** Gets a plan's text from the camera, a picture or a file. */
const ImportSources = ({ onText }) => {
  const { t, i18n } = useTranslation();

  const readPhoto = async photo =>
    photo && recognizeText(photo.uri, i18n.language).finally(photo.discard);

  const recognition = useMutation({ mutationFn: readPhoto, gcTime: 0 });
  const { mutate: read, error } = useMutation({
    mutationFn: async reading => {
      const text = await reading;
      if (text !== null) {
        onText(text);
      }
    },
  });
  const disabled = recognition.isPending;

  return (
    <View className="mt-2 gap-2">
      <ErrorBanner error={error} />
      <View aria-live="polite">
        {disabled && (
          <Banner
            tone="leaf"
            icon={faHourglassHalf}
            text={t('plans.import.reading')}
          />
        )}
      </View>
      <CameraButton
        label={t('plans.import.camera')}
        disabled={disabled}
        onPhoto={photo => read(recognition.mutateAsync(photo))}
      />
      <Button
        kind="secondary"
        icon={faImage}
        label={t('plans.import.picture')}
        disabled={disabled}
        onPress={() => read(pickPhoto().then(recognition.mutateAsync))}
      />
      <Button
        kind="secondary"
        icon={faFileLines}
        label={t('plans.import.file')}
        disabled={disabled}
        onPress={() => read(pickText())}
      />
      <Text variant="small" tone="inkSoft" className="mt-1 text-center">
        {t('plans.import.private')}
      </Text>
    </View>
  );
};

export default ImportSources;
