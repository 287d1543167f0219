import {
  faCircleCheck,
  faCircleExclamation,
  faCircleInfo,
  faXmark,
} from '@fortawesome/free-solid-svg-icons';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { LAYOUT, TOAST_COLORS } from '../../constants/tokens.js';
import { useShownToast, useToast } from '../../context/ToastContext';
import { useLayout } from '../../context/useLayout.js';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

const ICONS = {
  success: faCircleCheck,
  error: faCircleExclamation,
  info: faCircleInfo,
};
const BRIEF_MS = 2500;
const LONG_MS = 6000;

/** Shows the toast that `useToast` asked for, above the bars. */
const ToastHost = () => {
  const { t } = useTranslation();
  const { hide } = useToast();
  const shown = useShownToast();
  const { tabBarBottom } = useLayout();

  useEffect(() => {
    if (!shown) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = shown.stays
      ? undefined
      : setTimeout(
          hide,
          shown.action || shown.kind === 'error' ? LONG_MS : BRIEF_MS,
        );
    return () => clearTimeout(timer);
  }, [shown, hide]);

  const act = () => {
    hide();
    shown.action.onPress();
  };

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-5 items-center"
      style={{ bottom: tabBarBottom + LAYOUT.tabBarHeight + 12 }}
    >
      {shown && (
        <View
          pointerEvents={shown.action ? 'auto' : 'none'}
          className="min-h-14 w-full max-w-md flex-row items-center gap-3 rounded-2xl border border-rim py-1 pl-4 pr-2"
          style={{ backgroundColor: TOAST_COLORS[shown.kind].fill }}
        >
          <Icon
            icon={ICONS[shown.kind]}
            color={TOAST_COLORS[shown.kind].icon}
          />
          <Text variant="small" tone="white" className="flex-1 py-2">
            {shown.text}
          </Text>
          {shown.action && (
            <Button
              kind="white"
              compact
              label={shown.action.label}
              onPress={act}
            />
          )}
          {shown.stays && (
            <IconButton
              kind="glass"
              icon={faXmark}
              label={t('common.close')}
              onPress={hide}
            />
          )}
        </View>
      )}
    </View>
  );
};

export default ToastHost;
