export default {
  "devotional": "Andakt",
  "morning": "Morgon",
  "evening": "Kväll",
  "pickDate": "Välj datum",
  "finish": "Markera som läst",
  "listen": "Lyssna",
  "showOriginal": "Visa originalet",
  "showUpdated": "Visa bearbetad",
  "spurgeon": "C. H. Spurgeon, Morning and Evening",
  "psalmFor": {
    "morning": "En psalm för morgonen",
    "evening": "En psalm för kvällen"
  },
  "withoutSpurgeon": "När Spurgeons Morning and Evening är installerad visas dess betraktelser här.",
  "inEnglish": "Den här texten finns bara på engelska.",
  "context": "Läs i sitt sammanhang",
  "commentary": "Kommentar",
  "languages": {
    "en": "Engelska",
    "grc": "Grekiska",
    "hbo": "Hebreiska"
  },
  "sayIt": "Uttal: {{pronunciation}}",
  "check": "Snabb fråga",
  "right": "Rätt.",
  "answerIs": "Inte riktigt. Svaret: {{answer}}",
  "prayer": "En bön"
};
