export default {
  title: 'Importar oraciones',
  offer: 'Importar una lista',
  question: 'Trae tu <key>lista de oración</key>',
  text: 'Pega una lista o elige un archivo de texto, un CSV o una exportación de PrayerMate o Google Keep. Se lee en este dispositivo y nunca se sube.',
  list: 'Tu lista',
  example:
    'Familia:\nMamá - paz antes de la operación\nDaniel - un nuevo trabajo',
  chooseFile: 'Elegir un archivo',
  preview: 'Vista previa',
  check: 'Elige <key>adónde va cada una</key>',
  checkText_one:
    'Se encontró {{count}} elemento. Tócalo para cambiar su destino.',
  checkText_other:
    'Se encontraron {{count}} elementos. Toca uno para cambiar su destino.',
  unusedColumns: 'Estas columnas no se importan: {{names}}',
  include: 'Importar {{title}}',
  addTo: 'Añadir a {{title}}',
  findCard: 'Buscar tarjetas',
  import_one: 'Importar {{count}} elemento',
  import_other: 'Importar {{count}} elementos',
  imported_one: '{{count}} elemento importado',
  imported_other: '{{count}} elementos importados',
  destinations: {
    person: 'Nueva tarjeta de persona',
    topic: 'Nueva tarjeta de tema',
    twin: 'Añadir las notas nuevas a su tarjeta',
    card: 'Una tarjeta existente',
    skip: 'Omitir',
  },
  repeats: {
    card: 'Ya es una tarjeta',
    item: 'Repetido',
  },
  errors: {
    nothing:
      'No se encontraron oraciones. Pon cada persona o tema en su propia línea.',
    brokenExport:
      'Esta exportación está dañada o incompleta. Vuelve a exportarla.',
    unknownExport:
      'Este archivo JSON no es una exportación de PrayerMate ni de Google Keep.',
    noHeader:
      'No está claro qué es cada columna. Añade una primera fila con sus nombres: Título, Notas, Lista.',
    tooMany: 'Una importación admite 5000 elementos. Divide esta lista.',
    longNotes:
      'Las notas de «{{title}}» superarían los 100 000 caracteres. Acórtalas o divídelas.',
  },
};
