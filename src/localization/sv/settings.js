export default {
  title: 'Inställningar',
  preferences: 'Val',
  language: 'Språk',
  theme: 'Tema',
  likeDevice: 'Som enheten',
  light: 'Ljust',
  dark: 'Mörkt',
  weekStart: 'Veckan börjar',
  habits: 'Vanor och påminnelser',
  signOut: 'Logga ut',
  signOutTitle: 'Logga ut?',
  signOutText:
    'Dina data tas bort från enheten. Det som har synkats finns kvar i ditt konto.',
  unsaved_one: '{{count}} utkast som du inte har sparat skulle gå förlorat.',
  unsaved_other: '{{count}} utkast som du inte har sparat skulle gå förlorade.',
  unsent_one: '{{count}} ändring har inte nått servern och skulle gå förlorad.',
  unsent_other:
    '{{count}} ändringar har inte nått servern och skulle gå förlorade.',
};
