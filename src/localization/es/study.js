export default {
  title: 'Estudio con IA',
  purpose: 'Ayuda que te lleva a la Escritura',
  caution:
    'Una respuesta puede estar equivocada. Abre los pasajes y compárala con ellos.',
  privacy:
    'Tu servidor puede leer lo que preguntas. Tus oraciones y tu diario nunca se envían con ello.',
  choose: 'Elige un asistente',
  assistant: 'Asistente',
  personas: {
    guide: {
      name: 'Guía',
      about: 'Respuestas sencillas si empiezas a leer la Biblia',
      first: '¿Qué es el evangelio?',
      second: '¿Quién fue Moisés?',
    },
    teacher: {
      name: 'Maestro',
      about: 'Doctrina, con los credos y catecismos',
      first: '¿Qué es la justificación?',
      second: '¿Qué es la iglesia?',
    },
    words: {
      name: 'Estudio de palabras',
      about: 'El griego y el hebreo detrás de un versículo',
      first: '¿Qué significa «misericordia»?',
      second: '¿Qué significa «redención»?',
    },
  },
  explain: '¿Qué significa este pasaje?',
  askAbout: 'Preguntar sobre esto',
  suggestions: 'Prueba a preguntar',
  threads: 'Tus conversaciones',
  noThreads:
    'Las conversaciones se guardan aquí para que puedas releerlas sin conexión.',
  remove: 'Eliminar «{{title}}»',
  removed: 'Conversación eliminada',
  question: 'Tu pregunta',
  send: 'Enviar',
  tooLong: 'Una pregunta puede tener hasta {{most}} caracteres.',
  searching: 'Buscando en las Escrituras…',
  needsConnection: 'La ayuda de estudio necesita conexión',
  kept: 'Tu pregunta está guardada.',
  overLimit: 'Has llegado al límite de esta hora. Tu pregunta está guardada.',
  from: {
    library: 'De la biblioteca, no de un modelo',
    model: 'Escrito por un modelo de IA, que puede equivocarse',
  },
  readOn: 'Léelo en su contexto',
};
