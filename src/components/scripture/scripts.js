import { FONTS } from '../../constants/tokens.js';

const SCRIPTS = {
  grc: { scale: 1.1, style: { fontFamily: FONTS.greek } },
  hbo: {
    // Browsers and screen readers know Hebrew by its modern code.
    lang: 'he',
    scale: 1.15,
    // Its points and accents take no room on the line.
    letterWidth: 0.27,
    style: {
      fontFamily: FONTS.hebrew,
      writingDirection: 'rtl',
      textAlign: 'right',
    },
  },
};

/** The props that set a Text in its language's typeface and direction, at `[size, lineHeight]`. */
export const scriptProps = (language, [size, lineHeight]) => {
  const { lang = language, scale = 1, style } = SCRIPTS[language] ?? {};
  return {
    lang,
    accessibilityLanguage: lang,
    style: {
      ...style,
      fontSize: Math.round(size * scale),
      lineHeight: Math.round(lineHeight * scale),
    },
  };
};

/** A character's usual width, as a share of its text size. */
export const letterWidthIn = language => SCRIPTS[language]?.letterWidth ?? 0.5;
