import { Text as NativeText } from 'react-native';

const VARIANTS = {
  display: 'font-uiBold text-display',
  title: 'font-uiBold text-title',
  heading: 'font-uiBold text-heading',
  section: 'font-uiBold text-section',
  item: 'font-uiSemibold text-item',
  body: 'font-ui text-body',
  small: 'font-ui text-small',
  label: 'font-uiSemibold text-small',
  caption: 'font-uiMedium text-caption',
  overline: 'font-uiBold text-caption uppercase tracking-[0.8px]',
  tab: 'font-uiSemibold text-tab',
  reading: 'font-book text-reading',
  recall: 'font-book text-recall',
  spoken: 'font-book text-spoken',
  scripture: 'font-book text-body',
  quotation: 'font-bookItalic text-body',
};

const TONES = {
  ink: 'text-ink',
  inkSoft: 'text-inkSoft',
  inkFaint: 'text-inkFaint',
  leaf: 'text-leaf',
  amber: 'text-amber',
  alarm: 'text-alarm',
  onFill: 'text-onFill',
  white: 'text-white',
  grove: 'text-grove',
  groveMist: 'text-groveMist',
};

/** All text. `level` makes it a heading for screen readers. */
const Text = ({
  variant = 'body',
  tone = 'ink',
  level,
  className = '',
  ...props
}) => (
  <NativeText
    className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    role={level && 'heading'}
    aria-level={level}
    maxFontSizeMultiplier={2}
    {...props}
  />
);

export default Text;
