import { faXmark } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout.js';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

/** A bottom sheet, or a centred panel on a tablet. `clear` leaves out the scrim. */
const Sheet = ({
  title,
  leading,
  footer,
  clear,
  scrollProps,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { isTablet, isShort } = useLayout();
  const { shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const centred = isTablet && !clear;
  const paddingBottom = 12 + (centred ? 0 : insets.bottom);
  const foot = footer && <View className="gap-1 px-6 py-3">{footer}</View>;

  return (
    <Overlay
      label={title}
      maxWidth={isTablet ? 560 : undefined}
      centred={centred}
      clear={clear}
      onClose={onClose}
    >
      <View
        className={`shrink border border-rim bg-paper pt-3 ${centred ? 'rounded-[28px]' : 'rounded-t-[28px] border-b-0'}`}
        style={[shadows.floating, { paddingBottom }]}
      >
        {!centred && (
          <View className="h-[5px] w-10 self-center rounded-full bg-line" />
        )}
        <View
          className={`flex-row items-center gap-2 py-1 pr-4 ${leading ? 'pl-4' : 'pl-6'}`}
        >
          {leading}
          <Text variant="heading" level={2} className="flex-1">
            {title}
          </Text>
          <IconButton
            kind="well"
            icon={faXmark}
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          key={title}
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          {...scrollProps}
        >
          <View className="gap-3 px-6 pb-3 pt-1">{children}</View>
          {isShort && foot}
        </ScrollView>
        {!isShort && foot}
      </View>
    </Overlay>
  );
};

export default Sheet;
