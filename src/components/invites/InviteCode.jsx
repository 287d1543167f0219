import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { FIXED_COLORS } from '../../constants/tokens.js';

/** An invite link as a QR code. It stays dark on white in either theme, so that it scans. */
const InviteCode = ({ link }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('invites.qr')}
      className="self-center overflow-hidden rounded-2xl border border-line bg-white p-5"
    >
      <QRCode
        value={link}
        size={180}
        color={FIXED_COLORS.groveDeep}
        backgroundColor={FIXED_COLORS.white}
      />
    </View>
  );
};

export default InviteCode;
