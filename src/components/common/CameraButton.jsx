import { faCamera } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useToast } from '../../context/ToastContext';
import Button from './Button';
import Viewfinder from './Viewfinder';

/** A Button that takes one photo. `onPhoto` gets what `pickPhoto` resolves. */
const CameraButton = ({ onPhoto, ...props }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const device = useCameraDevice('back');
  const { hasPermission, requestPermission } = useCameraPermission();
  const [isOpen, setIsOpen] = useState(false);

  const open = async () => {
    if (hasPermission || (await requestPermission())) {
      setIsOpen(true);
    } else {
      toast.show({
        kind: 'info',
        text: t('camera.denied'),
        action: {
          label: t('camera.settings'),
          onPress: () => Linking.openSettings(),
        },
      });
    }
  };

  return (
    <>
      <Button
        kind="secondary"
        icon={faCamera}
        onPress={() => open().catch(toast.error)}
        {...props}
        disabled={!device || props.disabled}
      />
      {isOpen && (
        <Viewfinder
          device={device}
          onPhoto={onPhoto}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default CameraButton;
