export default {
  welcome: {
    read: {
      title: 'Planterad vid vattenbäckar',
      text: 'Läs, be och tacka varje dag. Välj dina vanor och se direkt vad som återstår.',
    },
    remember: {
      title: 'Bevara Ordet i ditt hjärta',
      text: 'Lägg till en vers medan du läser. Den kommer tillbaka strax innan du skulle glömma den.',
    },
    private: {
      title: 'Gratis, privat och offline',
      text: 'Ingen reklam och inget abonnemang. Din bibel och dina vanor fungerar var du än är.',
    },
  },
  createAccount: 'Skapa konto',
  signIn: 'Logga in',
  welcomeBack: 'Välkommen tillbaka',
  signInText: 'Logga in och fortsätt där du slutade.',
  createTitle: 'Skapa ditt konto',
  createText: 'Det håller dina vanor och verser lika på alla dina enheter.',
  newHere: 'Ny här? Skapa ett konto',
  haveAccount: 'Jag har redan ett konto',
  ended:
    'Du har loggats ut. Dina data finns kvar på enheten och synkas när du loggar in igen.',
  name: 'Ditt namn',
  email: 'E-post',
  password: 'Lösenord',
  passwordHint: 'Minst 8 tecken.',
  showTyping: 'Visa det jag skriver',
  hideTyping: 'Dölj det jag skriver',
  errors: {
    email: 'Ange en e-postadress, till exempel namn@example.com.',
    password: 'Ange ditt lösenord.',
    passwordTooShort: 'Använd minst 8 tecken.',
    passwordTooLong: 'Använd högst 256 tecken.',
    name: 'Ange vad du heter.',
    nameTooLong: 'Använd högst 80 tecken.',
  },
};
