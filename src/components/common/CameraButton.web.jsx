import { faCamera } from '@fortawesome/free-solid-svg-icons';
import { useToast } from '../../context/ToastContext';
import { pickPhoto } from '../../device/pickPhoto';
import Button from './Button';

const CameraButton = ({ onPhoto, ...props }) => {
  const toast = useToast();
  const take = () =>
    pickPhoto({ capture: 'environment' }).then(
      photo => photo && onPhoto(photo),
      toast.error,
    );

  return <Button kind="secondary" icon={faCamera} onPress={take} {...props} />;
};

export default CameraButton;
