export default {
  errors: {
    mediaLocked:
      'Ange din återställningskod för att använda foton och inspelningar på den här enheten.',
    mediaMissing:
      'Filen har inte nått servern än. Öppna Streamside på enheten där den skapades.',
  },
};
