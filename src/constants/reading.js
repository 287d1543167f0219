export const TEXT_SIZES = { min: 16, max: 28 };

// Line height as a multiple of the text size.
export const LINE_SPACINGS = { tight: 1.4, normal: 1.63, wide: 1.9 };
