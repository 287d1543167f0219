export default {
  syncTitle: 'Förbereder ditt konto',
  syncText: 'Det du har sparat på andra enheter är på väg.',
  habitsTitle: 'Vilka <key>vanor</key> vill du hålla?',
  habitsText: 'Två eller tre är en bra början. Du kan ändra dem när du vill.',
  remindersTitle: 'När ska vi <key>påminna</key> dig?',
  remindersText: 'Välj en tid för varje vana, eller låt bli.',
  finish: 'Börja i dag',
};
