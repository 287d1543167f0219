import { Text as NativeText, StyleSheet } from 'react-native';
import { MOST_TEXT_SCALE, TYPE_SIZES } from '../../constants/tokens.js';
import { PAGE_TEXT_SCALE } from '../../context/pageTextScale';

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
  // The Reader's options give this its typeface and size.
  chapter: '',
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

// Type that is already large grows less, so that its words still fit a phone.
const MOST_SCALES = {
  display: 1.25,
  title: 1.35,
  heading: 1.6,
  section: 1.8,
  recall: 1.6,
  spoken: 1.4,
};

// The variants that are set in another's size.
const SIZE_NAMES = {
  chapter: 'reading',
  label: 'small',
  overline: 'caption',
  scripture: 'body',
  quotation: 'body',
};

const scaleForPage = (variant, style, most) => {
  const [size, line] = TYPE_SIZES[SIZE_NAMES[variant] ?? variant];
  const { fontSize = size, lineHeight = line } = StyleSheet.flatten([style]);
  const scale = Math.min(PAGE_TEXT_SCALE, most);
  return [
    style,
    { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
  ];
};

/** All text. `level` makes it a heading for screen readers. */
const Text = ({
  variant = 'body',
  tone = 'ink',
  level,
  maxFontSizeMultiplier: most = MOST_SCALES[variant] ?? MOST_TEXT_SCALE,
  className = '',
  style,
  ...props
}) => (
  <NativeText
    className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    role={level && 'heading'}
    aria-level={level}
    maxFontSizeMultiplier={most}
    style={PAGE_TEXT_SCALE === 1 ? style : scaleForPage(variant, style, most)}
    {...props}
  />
);

export default Text;
