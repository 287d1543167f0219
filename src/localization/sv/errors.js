export default {
  title: 'Det gick inte',
  unknown: 'Något gick fel. Det du har sparat finns kvar.',
  cannotStart: 'Streamside kan inte starta',
  otherTab:
    'Streamside är öppet i en annan flik. Använd den, eller stäng den och försök igen.',
  needsHttps:
    'Webbläsaren kan bara skydda dina data på en https://-adress. Be den som driver servern om en sådan.',
  couldNotSave:
    'Det gick inte att spara. Frigör utrymme på enheten och försök igen.',
  signedOut: 'Logga in igen för att spara.',
  required: 'Skriv något här först.',
  textTooLong: 'En text rymmer 100 000 tecken. Korta eller dela upp den.',
  titleTooLong: 'Använd högst 200 tecken.',
  packMissing: 'Texten finns inte på enheten än. Anslut för att hämta den.',
  noSuchVerse: 'Den här översättningen saknar den versen.',
  noSuchPassage: 'Det bibelstället finns inte.',
  fileTooLarge: 'Det här är större än gränsen på {{megabytes}} MB.',
  fileUnreadable: 'Filen gick inte att öppna.',
  notText:
    'Det här är inte en ren textfil. Spara den som text eller CSV, eller kopiera orden och klistra in dem här.',
  encoding:
    'Vissa bokstäver går inte att läsa i filens teckenkodning. Spara den som UTF-8 eller klistra in orden här.',
  brokenQuotes:
    'Ett citattecken på rad {{row}} är oavslutat eller felplacerat. Rätta det och försök igen.',
};
