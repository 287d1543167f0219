// Where the browser build keeps its text recogniser, and each language's model.
export const OCR_FOLDER = 'ocr';
export const OCR_MODELS = { en: 'eng', es: 'spa', sv: 'swe' };
