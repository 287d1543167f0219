import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout.js';
import Gradient from './Gradient';
import { useColumn } from './useColumn.js';

/**
 * Every screen's frame: the page, a fixed `header`, scrolling content in a
 * `column` (page, list, reading or form) and a `footer` that stays above the
 * keyboard. With `scrolls` off, the child fills the space and uses `useColumn`.
 * A phone on its side scrolls the footer too, unless `pinsFooter`. Each new
 * `step` starts at the top, and an `error` that is shown there scrolls to it.
 */
const Screen = ({
  header,
  footer,
  column,
  scrolls = true,
  pinsFooter,
  step,
  error,
  children,
}) => {
  const { colors } = useTheme();
  const { clearance, isShort } = useLayout();
  const { sides, content } = useColumn(column);
  const scroller = useRef(null);
  const scrollsFooter = scrolls && isShort && !pinsFooter;
  const foot = footer && (
    <View className="gap-1" style={content}>
      {footer}
    </View>
  );

  useEffect(() => {
    if (step > 1 || error) {
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  }, [step, error]);

  return (
    <View role="main" className="flex-1 bg-page">
      <Gradient colors={[colors.page, colors.pageFoot]} />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View style={[sides, { paddingTop: Math.max(clearance.top, 12) }]}>
          {header}
        </View>
        {scrolls ? (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View
              className={`grow gap-3 ${footer ? 'pb-4 pt-2' : ''}`}
              style={footer ? sides : content}
            >
              {children}
            </View>
            {scrollsFooter && foot}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!scrollsFooter && foot}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;
