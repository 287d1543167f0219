export default {
  title: 'No ha funcionado',
  unknown: 'Algo salió mal. Lo que guardaste está a salvo.',
  cannotStart: 'Streamside no puede iniciarse',
  otherTab:
    'Streamside está abierto en otra pestaña. Usa esa, o ciérrala y vuelve a intentarlo.',
  needsHttps:
    'El navegador solo puede proteger tus datos en una dirección https://. Pídela a quien administra este servidor.',
  couldNotSave:
    'No se pudo guardar. Libera espacio en este dispositivo y vuelve a intentarlo.',
  signedOut: 'Vuelve a iniciar sesión para guardarlo.',
  required: 'Primero escribe algo aquí.',
  textTooLong: 'Un texto admite 100 000 caracteres. Acórtalo o divídelo.',
  titleTooLong: 'Usa 200 caracteres como máximo.',
  packMissing:
    'Este texto aún no está en el dispositivo. Conéctate para descargarlo.',
  noSuchVerse: 'Esta traducción no tiene ese versículo.',
  noSuchPassage: 'Ese pasaje no existe en la Biblia.',
  fileTooLarge: 'Supera el límite de {{megabytes}} MB.',
  fileUnreadable: 'No se pudo abrir el archivo.',
  notText:
    'No es un archivo de texto sin formato. Guárdalo como texto o CSV, o copia su contenido y pégalo aquí.',
  encoding:
    'Algunas letras no se pueden leer con la codificación de este archivo. Guárdalo como UTF-8 o pega aquí su contenido.',
  brokenQuotes:
    'Hay unas comillas sin cerrar o fuera de lugar en la fila {{row}}. Corrígelas e inténtalo de nuevo.',
};
