import { faXmark } from '@fortawesome/free-solid-svg-icons';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_TEXT_SCALE } from '../../constants/tokens.js';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../context/useFormat.js';
import { useLayout } from '../../context/useLayout.js';
import { onDismissKey, takeFocus } from '../../device/panels';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import VerseActions from '../scripture/VerseActions';
import StudyPane from './study/StudyPane';

const MENU_WIDTH = 560;
const TALL = { height: '100%' };

/** The verse menu or the study drawer. Unlike a sheet, it leaves the text free to scroll and tap. */
const ReaderDock = ({ reading, panes, focus, onLayout }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { shadows } = useTheme();
  const { isCramped } = useLayout();
  const insets = useSafeAreaInsets();
  const [isTall, setIsTall] = useState(false);
  const { selection } = focus;
  const isMenu = !panes.isDrawer;

  const close = useCallback(
    () => (isMenu ? focus.unselect() : panes.setIsStudying(false)),
    [isMenu, focus, panes],
  );
  useFocusEffect(useCallback(() => onDismissKey(close), [close]));

  const panel = useRef(null);
  useEffect(() => takeFocus(panel.current), []);

  const title = isMenu
    ? format.ref(reading.toOwn(selection))
    : t('bible.study.title');
  const menu = { maxHeight: panes.drawerHeight, maxWidth: MENU_WIDTH };
  const drawer = isTall ? TALL : { height: panes.drawerHeight };
  const hint = (
    <Text variant="caption" tone="inkSoft">
      {t('bible.extendHint')}
    </Text>
  );
  const closeButton = (
    <IconButton
      kind="well"
      icon={faXmark}
      label={t('common.close')}
      onPress={close}
    />
  );

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 z-10 items-center justify-end"
    >
      <View
        ref={panel}
        tabIndex={-1}
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={close}
        onLayout={isTall ? undefined : onLayout}
        className="w-full rounded-t-[28px] border border-b-0 border-line bg-paper web:outline-none"
        style={[
          shadows.floating,
          isMenu ? menu : drawer,
          { paddingBottom: insets.bottom },
        ]}
      >
        {isMenu ? (
          <>
            <View
              className={`flex-row items-center pb-1 pl-6 pt-3 ${isCramped ? 'pr-1' : 'pr-4'}`}
            >
              <View className="flex-1">
                <Text
                  variant="heading"
                  level={2}
                  aria-live="polite"
                  maxFontSizeMultiplier={HEADER_TEXT_SCALE}
                >
                  {title}
                </Text>
                {!isCramped && hint}
              </View>
              {closeButton}
            </View>
            <ScrollView contentContainerClassName="gap-3 px-6 pb-4 pt-1">
              <VerseActions
                translation={reading.translation}
                passage={selection}
                onStudy={() => focus.study(selection)}
                onDone={focus.unselect}
              />
              {isCramped && hint}
            </ScrollView>
          </>
        ) : (
          <>
            <Pressable
              role="button"
              aria-label={t('bible.study.enlarge')}
              aria-expanded={isTall}
              hitSlop={{ top: 20 }}
              onPress={() => setIsTall(!isTall)}
              className="h-7 items-center justify-center active:opacity-60"
            >
              <View className="h-[5px] w-10 rounded-full bg-edge" />
            </Pressable>
            <StudyPane reading={reading} focus={focus} trailing={closeButton} />
          </>
        )}
      </View>
    </View>
  );
};

export default ReaderDock;
