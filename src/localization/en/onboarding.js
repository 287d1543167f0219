export default {
  syncTitle: 'Getting your account ready',
  syncText: 'Whatever you saved on other devices is on its way.',
  habitsTitle: 'Which <key>habits</key> will you keep?',
  habitsText:
    'Two or three make a good start. You can change them at any time.',
  remindersTitle: 'When shall we <key>remind</key> you?',
  remindersText: 'Set a time for any habit, or leave it off.',
  finish: 'Start today',
};
