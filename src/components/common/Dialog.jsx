import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';
import Overlay from './Overlay';
import Text from './Text';

/** Asks before what cannot be undone. Everything else gets a toast with Undo. */
const Dialog = ({
  icon = faTriangleExclamation,
  title,
  text,
  confirmLabel,
  busy,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <Overlay label={title} maxWidth={340} centred onClose={onClose}>
      <Card large flush className="shrink">
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 p-6">
            <View className="items-center">
              <IconDisc icon={icon} size={64} tone="alarm" />
            </View>
            <Text variant="heading" level={2} className="text-center">
              {title}
            </Text>
            <Text tone="inkSoft" className="text-center">
              {text}
            </Text>
            {children}
            <View className="mt-2 flex-row flex-wrap gap-2">
              <Button
                kind="secondary"
                label={t('common.cancel')}
                onPress={onClose}
                className="grow"
              />
              <Button
                kind="alarm"
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
                className="grow"
              />
            </View>
          </View>
        </ScrollView>
      </Card>
    </Overlay>
  );
};

export default Dialog;
