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
  wrongCode:
    'Koden är fel eller har gått ut. Kontrollera den eller be om en ny.',
  wrongPassword: 'Det är inte ditt nuvarande lösenord.',
  noMail:
    'Den här servern skickar ingen e-post. Be den som sköter den om ett nytt lösenord.',
  mailFailed:
    'Servern kunde inte skicka mejlet. Försök igen, eller säg till den som sköter den.',
  signUpClosed:
    'Den här servern tar inte emot nya konton. Fråga den som driver den, eller logga in om du redan har ett.',
  accountFull:
    'Ditt kontos utrymme på servern är fullt. Det du har skrivit finns kvar på den här enheten. Be den som driver servern om mer plats och försök sedan igen.',
  quotaFull:
    'Ditt utrymme för foton och inspelningar är fullt. Ta bort några och försök igen.',
  unreadable:
    'Kopian på servern kräver en tidigare återställningskod eller en nyare version av appen.',
  planLinkClosed:
    'Länken är återkallad eller felskriven. Be avsändaren om en ny.',
  planNotShared: 'Planen delas inte längre med dig. Dina framsteg finns kvar.',
  planFull: 'Planen har redan 200 läsare.',
};
