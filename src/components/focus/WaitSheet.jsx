import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WAIT_SECONDS } from '../../constants/focus.js';
import { useApp } from '../../context/AppContext';
import { useSecondsUntil } from '../../context/useTicking.js';
import Button from '../common/Button';
import Ring from '../common/Ring';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

/** A moment to think before blocking is lifted early. */
const WaitSheet = ({ label, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { device } = useApp();
  const [end] = useState(() => device.now() + WAIT_SECONDS * 1000);
  const seconds = useSecondsUntil(end);

  const confirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <Sheet
      title={t('focus.wait.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="amber"
            label={label}
            disabled={seconds > 0}
            onPress={confirm}
          />
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <View
        accessible
        role="timer"
        aria-label={t('focus.wait.seconds', { count: seconds })}
        className="items-center py-2"
      >
        <Ring size={120} tone="amber" progress={1 - seconds / WAIT_SECONDS}>
          <Text variant="display">{seconds}</Text>
        </Ring>
      </View>
      <Text tone="inkSoft" className="text-center">
        {t('focus.wait.text')}
      </Text>
    </Sheet>
  );
};

export default WaitSheet;
