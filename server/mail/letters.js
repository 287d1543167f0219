// Each letter is [subject, opening]. None holds text that a stranger could choose.
const LETTERS = {
  en: {
    register: [
      'Welcome to Streamside',
      'Enter this code to create your account:',
    ],
    signIn: ['Your Streamside sign-in code', 'Enter this code to sign in:'],
    reset: [
      'Reset your Streamside password',
      'Enter this code to choose a new password:',
    ],
    confirm: [
      'Confirm your address for Streamside',
      'Enter this code to confirm your address:',
    ],
    alreadyRegistered: [
      'You already have a Streamside account',
      'This address already has an account. Sign in, or choose “Forgot your password?” in the app.',
    ],
    noAccount: [
      'No Streamside code for this address',
      'This address has no account, or has not been confirmed yet. Create an account, sign in with your password, or ask whoever runs your server for help.',
    ],
    expiry: 'It works once, for 10 minutes. Do not give it to anyone.',
    closing: 'If you did not ask for this, you can ignore it.',
  },
  es: {
    register: [
      'Te damos la bienvenida a Streamside',
      'Introduce este código para crear tu cuenta:',
    ],
    signIn: [
      'Tu código para entrar en Streamside',
      'Introduce este código para iniciar sesión:',
    ],
    reset: [
      'Restablece tu contraseña de Streamside',
      'Introduce este código para elegir una contraseña nueva:',
    ],
    confirm: [
      'Confirma tu correo para Streamside',
      'Introduce este código para confirmar tu correo:',
    ],
    alreadyRegistered: [
      'Ya tienes una cuenta de Streamside',
      'Este correo ya tiene una cuenta. Inicia sesión o elige «¿Olvidaste tu contraseña?» en la aplicación.',
    ],
    noAccount: [
      'No hay código de Streamside para este correo',
      'Este correo no tiene cuenta o aún no está confirmado. Crea una cuenta, entra con tu contraseña o pide ayuda a quien administra tu servidor.',
    ],
    expiry: 'Sirve una sola vez, durante 10 minutos. No se lo des a nadie.',
    closing: 'Si no lo has pedido tú, puedes ignorar este mensaje.',
  },
  sv: {
    register: [
      'Välkommen till Streamside',
      'Ange den här koden för att skapa ditt konto:',
    ],
    signIn: [
      'Din inloggningskod till Streamside',
      'Ange den här koden för att logga in:',
    ],
    reset: [
      'Återställ ditt lösenord till Streamside',
      'Ange den här koden för att välja ett nytt lösenord:',
    ],
    confirm: [
      'Bekräfta din adress för Streamside',
      'Ange den här koden för att bekräfta din adress:',
    ],
    alreadyRegistered: [
      'Du har redan ett Streamside-konto',
      'Adressen har redan ett konto. Logga in, eller välj ”Glömt lösenordet?” i appen.',
    ],
    noAccount: [
      'Ingen Streamside-kod för den här adressen',
      'Adressen har inget konto eller är inte bekräftad än. Skapa ett konto, logga in med ditt lösenord eller be den som sköter servern om hjälp.',
    ],
    expiry: 'Den gäller en gång, i 10 minuter. Ge den inte till någon.',
    closing: 'Om du inte har bett om det här kan du bortse från mejlet.',
  },
};

export const writeLetter = ({ language, letter, code }) => {
  const {
    [letter]: [subject, opening],
    expiry,
    closing,
  } = LETTERS[language];
  const middle = code ? [code, expiry] : [];
  return { subject, text: [opening, ...middle, closing].join('\n\n') };
};
