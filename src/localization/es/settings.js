export default {
  title: 'Ajustes',
  preferences: 'Preferencias',
  language: 'Idioma',
  theme: 'Tema',
  likeDevice: 'Como el dispositivo',
  light: 'Claro',
  dark: 'Oscuro',
  weekStart: 'La semana empieza',
  habits: 'Hábitos y recordatorios',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutText:
    'Tus datos se borran de este dispositivo. Lo sincronizado permanece en tu cuenta.',
  unsaved_one: 'Se perdería {{count}} borrador que no has guardado.',
  unsaved_other: 'Se perderían {{count}} borradores que no has guardado.',
  unsent_one: '{{count}} cambio no ha llegado al servidor y se perdería.',
  unsent_other: '{{count}} cambios no han llegado al servidor y se perderían.',
};
