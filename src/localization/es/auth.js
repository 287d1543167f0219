export default {
  welcome: {
    read: {
      title: 'Plantado junto a corrientes de agua',
      text: 'Lee, ora y da gracias cada día. Elige tus hábitos y mira de un vistazo lo que queda.',
    },
    remember: {
      title: 'Guarda la Palabra en tu corazón',
      text: 'Añade cualquier versículo mientras lees. Vuelve para repasarlo justo antes de que lo olvides.',
    },
    private: {
      title: 'Gratis, privado y sin conexión',
      text: 'Sin anuncios ni suscripción. Tu Biblia y tus hábitos funcionan dondequiera que estés.',
    },
  },
  createAccount: 'Crear cuenta',
  signIn: 'Iniciar sesión',
  welcomeBack: 'Qué bueno verte',
  signInText: 'Inicia sesión para seguir donde lo dejaste.',
  createTitle: 'Crea tu cuenta',
  createText:
    'Mantiene tus hábitos y versículos al día en todos tus dispositivos.',
  newHere: '¿Primera vez? Crea una cuenta',
  haveAccount: 'Ya tengo una cuenta',
  ended:
    'Se cerró tu sesión. Tus datos siguen en este dispositivo y se sincronizarán cuando vuelvas a entrar.',
  name: 'Tu nombre',
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos 8 caracteres.',
  showTyping: 'Mostrar lo que escribo',
  hideTyping: 'Ocultar lo que escribo',
  errors: {
    email: 'Escribe un correo, como nombre@example.com.',
    password: 'Escribe tu contraseña.',
    passwordTooShort: 'Usa al menos 8 caracteres.',
    passwordTooLong: 'Usa 256 caracteres como máximo.',
    name: 'Escribe cómo te llamas.',
    nameTooLong: 'Usa 80 caracteres como máximo.',
  },
};
