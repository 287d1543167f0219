export const PERSONAS = ['guide', 'teacher', 'words'];

export const STUDY_LIMITS = {
  questionCharacters: 2000,
  answerCharacters: 8000,
  messages: 50,
};

// The server gives up on its model first, so that the library can still answer in time.
export const STUDY_TIMEOUT_MS = 15000;
export const MODEL_TIMEOUT_MS = 12000;
