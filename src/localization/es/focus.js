export default {
  title: 'Bloqueo de apps',
  browserTitle: 'El bloqueo lo hace la app del teléfono',
  browserText:
    'Un navegador no puede bloquear otras apps ni sitios web. Abre Streamside en tu iPhone o Android para bloquear las distracciones hasta completar tus hábitos.',
  what: 'Qué bloquear',
  targets: 'Apps y categorías',
  noTargets: 'Nada elegido',
  counts: {
    app_one: '{{count}} app',
    app_other: '{{count}} apps',
    category_one: '{{count}} categoría',
    category_other: '{{count}} categorías',
    site_one: '{{count}} sitio web',
    site_other: '{{count}} sitios web',
  },
  searchApps: 'Buscar apps',
  noApps: 'Ninguna app tiene ese nombre.',
  appsTitle: 'Apps',
  categoriesTitle: 'Categorías',
  categories: {
    social: 'Redes sociales',
    video: 'Vídeo',
    games: 'Juegos',
    news: 'Noticias',
    audio: 'Música y audio',
    photos: 'Fotos',
    work: 'Productividad',
  },
  sites: 'Sitios web',
  addSite: 'Añadir sitio web',
  removeSite: 'Quitar {{site}}',
  when: 'Cuándo',
  schedule: {
    use: 'Solo en un horario',
    allDay: 'Si no, todo el día, cada día',
    days: 'Días',
    start: 'Desde',
    end: 'Hasta',
    nextDay: 'El día siguiente',
  },
  breaks: 'Pausas',
  breakLength: 'Minutos',
  earnBy: 'Para ganar una',
  methods: {
    prayer: 'Orar por una tarjeta',
    verse: 'Repasar un versículo',
  },
  turnOn: 'Activar el bloqueo',
  turnOff: 'Desactivar el bloqueo',
  saveChanges: 'Guardar los cambios',
  saved: 'Cambios guardados',
  isOn: 'El bloqueo está activado',
  summary: {
    offTitle: 'Primero, la Palabra',
    off: 'Elige lo que te distrae. Quedará bloqueado cada día hasta que completes tus hábitos.',
    allDay: 'Bloqueo cada día hasta que completes tus hábitos.',
    scheduled:
      'Bloqueo de {{start}} a {{end}} ({{days}}) hasta que completes tus hábitos.',
    everyDay: 'cada día',
    prayer: 'Orar por una tarjeta te da una pausa de {{minutes}} min.',
    verse: 'Repasar un versículo te da una pausa de {{minutes}} min.',
    noHabits: 'No se bloquea nada hasta que elijas un hábito en Hoy.',
  },
  permission: {
    title: 'El bloqueo está desactivado',
    screenTime:
      'Streamside necesita acceso a Tiempo de uso para bloquear apps.',
    accessibility:
      'Para bloquear apps, activa Enfoque de Streamside en los ajustes de accesibilidad.',
    allow: 'Permitir',
  },
  disclosure: {
    title: 'Permitir que Streamside bloquee apps',
    sees: 'Streamside usa el servicio de accesibilidad de Android para ver qué app está abierta y la dirección de tu navegador, también cuando Streamside está cerrada.',
    keeps:
      'Solo sirve para bloquear lo que elegiste. Nada de lo que ve se guarda ni sale de este teléfono.',
    next: 'En los ajustes que se abrirán, elige Enfoque de Streamside y actívalo.',
    agree: 'Aceptar y abrir los ajustes',
    decline: 'Ahora no',
  },
  banner: {
    locked: 'Apps bloqueadas',
    untilDone: 'Hasta completar los hábitos',
    onBreak: 'En pausa',
    locksAt: 'Nuevo bloqueo: {{time}}',
    withdrawn: 'Se retiró el permiso.',
    mend: 'Resolver',
  },
  shield: {
    title: 'Primero, la Palabra',
    text: 'Esto queda bloqueado hasta que completes los hábitos de hoy. Abre Streamside para terminarlos o ganar una pausa.',
    earn: 'Ganar una pausa',
    close: 'Cerrar',
  },
  wait: {
    tick: 'Marcar como hecho',
    dropHabit: 'Desactivar este hábito',
    title: 'Respira un momento',
    text: 'El bloqueo está activo, así que hay una breve espera. Elegiste poner estos hábitos primero.',
    seconds_one: 'Queda {{count}} segundo',
    seconds_other: 'Quedan {{count}} segundos',
  },
  earn: {
    prayCard: 'Tómate un momento para orar por esta tarjeta.',
    noCards:
      'Aún no hay tarjetas de oración aquí, así que ora como enseñó Jesús.',
    amen: 'Amén',
    noVerses:
      'Aún no tienes versículos para memorizar. Lee este hasta que puedas recordarlo.',
    recall: 'Recordarlo',
    earnedTitle: 'Has ganado una pausa',
    earnedText:
      'Tus apps se bloquearán de nuevo al terminar. La pausa no se puede guardar para después.',
    start: 'Empezar pausa de {{minutes}} min',
    skip: 'Seguir sin pausa',
    unlocked: 'Tus apps están desbloqueadas',
  },
  errors: {
    noEnding:
      'El nombre de un sitio necesita su terminación, como en example.com.',
    notASite:
      'Eso no es el nombre de un sitio. Usa solo letras, cifras, guiones y puntos, con una terminación como .com.',
    checkSite: 'Corrige o borra el sitio que escribiste.',
    tooMany:
      'Puedes bloquear hasta {{max}} apps y {{max}} sitios. Una categoría abarca más.',
    nothingChosen: 'Elige primero una app, una categoría o un sitio.',
    noDays: 'Elige al menos un día.',
    shortWindow: 'Deja al menos {{min}} minutos entre las dos horas.',
    notAllowed: 'Sin permiso, el bloqueo sigue desactivado.',
    notArmed:
      'El teléfono no lo aceptó, así que nada ha cambiado. Inténtalo de nuevo.',
    noBreak: {
      open: 'Ahora no hay nada bloqueado, así que no necesitas una pausa.',
      break: 'Ya hay una pausa en curso. Podrás ganar otra cuando termine.',
    },
  },
};
