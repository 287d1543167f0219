import { useTranslation } from 'react-i18next';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

/** The whole reading. Pressing a paragraph plays from there. */
const FullText = ({ reading, onClose }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const toast = useToast();

  const playFrom = ({ offsetMs }) => {
    onClose();
    player.seek(offsetMs).catch(toast.error);
  };

  return (
    <Sheet title={t('listening.fullText')} onClose={onClose}>
      {reading.parts
        .map(reading.itemsOf)
        .filter(items => items.length > 0)
        .map(items => (
          <Touchable
            key={items[0].part}
            accessibilityHint={t('listening.playsFromHere')}
            onPress={() => playFrom(items[0])}
          >
            <Text variant="reading" lang="en">
              {items.map(({ text }) => text).join(' ')}
            </Text>
          </Touchable>
        ))}
    </Sheet>
  );
};

export default FullText;
