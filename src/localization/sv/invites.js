export default {
  qr: 'QR-kod för inbjudningslänken',
  title: 'Inbjudan',
  openInApp: 'Öppna i appen',
  openInBrowser: 'Öppna i webbläsaren',
  createAccount: 'Skapa konto för att gå med',
  failed: 'Inbjudan kan inte öppnas',
  missingTitle: 'Länken är ofullständig',
  missingText: 'Öppna hela länken igen eller be avsändaren om en ny.',
  otherServer:
    'Inbjudan finns på en annan server än ditt konto. Öppna den i en webbläsare för att gå med där.',
  newServer:
    'Inbjudan finns på en annan server, som får e-postadressen och lösenordet du anger. Fortsätt bara om du litar på den.',
};
