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
  unsent_one: '{{count}} ändring har inte nått servern och skulle gå förlorad.',
  unsent_other:
    '{{count}} ändringar har inte nått servern och skulle gå förlorade.',
};
