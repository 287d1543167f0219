export default {
  syncTitle: 'Preparando tu cuenta',
  syncText: 'Lo que guardaste en otros dispositivos está en camino.',
  habitsTitle: '¿Qué <key>hábitos</key> quieres cultivar?',
  habitsText:
    'Dos o tres son un buen comienzo. Puedes cambiarlos cuando quieras.',
  remindersTitle: '¿Cuándo te lo <key>recordamos</key>?',
  remindersText: 'Fija una hora para cada hábito o déjalo sin aviso.',
  finish: 'Empezar hoy',
};
