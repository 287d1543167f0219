export default {
  "devotional": "Devotional",
  "morning": "Morning",
  "evening": "Evening",
  "pickDate": "Choose a date",
  "finish": "Mark as read",
  "listen": "Listen",
  "showOriginal": "Show original",
  "showUpdated": "Show updated",
  "spurgeon": "C. H. Spurgeon, Morning and Evening",
  "psalmFor": {
    "morning": "A psalm for the morning",
    "evening": "A psalm for the evening"
  },
  "withoutSpurgeon": "With Spurgeon’s Morning and Evening installed, its readings appear here.",
  "inEnglish": "This reading is in English.",
  "context": "Read in context",
  "commentary": "Commentary",
  "languages": {
    "en": "English",
    "grc": "Greek",
    "hbo": "Hebrew"
  },
  "sayIt": "Say it: {{pronunciation}}",
  "check": "Quick check",
  "right": "That’s right.",
  "answerIs": "Not quite. The answer: {{answer}}",
  "prayer": "A prayer"
};
