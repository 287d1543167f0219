import { faCamera } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { useToast } from '../../context/ToastContext';
import { useLayout } from '../../context/useLayout.js';
import { temporaryPhoto } from '../../device/pickPhoto';
import Button from './Button';
import Sheet from './Sheet';

const SHARE_OF_HEIGHT = 0.55;

const Viewfinder = ({ device, onPhoto, onClose }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { height } = useLayout();
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isReady, setIsReady] = useState(false);

  const fail = error => {
    onClose();
    toast.error(error);
  };

  const take = async () => {
    setIsReady(false);
    const { filePath } = await output.capturePhotoToFile({}, {});
    onClose();
    onPhoto(temporaryPhoto(`file://${filePath}`));
  };

  return (
    <Sheet
      title={t('camera.title')}
      onClose={onClose}
      footer={
        <Button
          icon={faCamera}
          label={t('camera.take')}
          busy={!isReady}
          onPress={() => take().catch(fail)}
        />
      }
    >
      <View
        className="overflow-hidden rounded-2xl bg-well"
        style={{ height: height * SHARE_OF_HEIGHT }}
      >
        <Camera
          isActive
          enableNativeTapToFocusGesture
          resizeMode="contain"
          device={device}
          outputs={[output]}
          style={StyleSheet.absoluteFill}
          onStarted={() => setIsReady(true)}
          onError={fail}
        />
      </View>
    </Sheet>
  );
};

export default Viewfinder;
