import {
  faEye,
  faGear,
  faShieldHalved,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';

const POINTS = { sees: faEye, keeps: faShieldHalved, next: faGear };

/** Google Play requires this consent before the accessibility settings open. */
const DisclosureSheet = ({ onAgree, onClose }) => {
  const { t } = useTranslation();

  const agree = () => {
    onClose();
    onAgree();
  };

  return (
    <Sheet
      title={t('focus.disclosure.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('focus.disclosure.agree')} onPress={agree} />
          <Button
            kind="quiet"
            label={t('focus.disclosure.decline')}
            onPress={onClose}
          />
        </>
      }
    >
      {Object.entries(POINTS).map(([point, icon]) => (
        <Row key={point} icon={icon} label={t(`focus.disclosure.${point}`)} />
      ))}
    </Sheet>
  );
};

export default DisclosureSheet;
