export default {
  unreachable:
    'Servern går inte att nå. Kontrollera anslutningen och försök igen.',
  badReply: 'Adressen svarade inte som en Streamside-server.',
  serverFault: 'Servern fick ett problem. Försök igen om en stund.',
  refused: 'Servern avvisade det här.',
  invalid: 'Servern kunde inte använda det som skickades.',
  notFound: 'Det här finns inte längre på servern.',
  tooLarge: 'Det här är för stort för att skicka.',
  tooManyTries: 'För många försök. Vänta några minuter och försök igen.',
  wrongCredentials: 'E-postadressen eller lösenordet är fel.',
  emailTaken: 'Adressen har redan ett konto. Logga in i stället.',
  signInEnded: 'Logga in igen för att fortsätta.',
  notMember: 'Du är inte längre med i gruppen.',
  groupChanged: 'Gruppen ändrades nyss. Försök igen.',
  groupFull:
    'Gruppen är full. En grupp rymmer 200 personer och en väns länk gäller för en.',
  groupInviteEnded:
    'Länken har gått ut eller dragits tillbaka. Be avsändaren om en ny.',
};
