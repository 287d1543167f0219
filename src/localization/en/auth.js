export default {
  welcome: {
    read: {
      title: 'Planted by streams of water',
      text: 'Read, pray and give thanks each day. Choose your habits, and see at a glance what is left.',
    },
    remember: {
      title: 'Keep the Word in your heart',
      text: 'Add any verse as you read. It comes back for review just before you would forget it.',
    },
    private: {
      title: 'Free, private and offline',
      text: 'No ads and no subscription. Your Bible and your habits work wherever you are.',
    },
  },
  createAccount: 'Create account',
  signIn: 'Sign in',
  welcomeBack: 'Welcome back',
  signInText: 'Sign in to carry on where you left off.',
  createTitle: 'Create your account',
  createText: 'It keeps your habits and verses the same on all your devices.',
  newHere: 'New here? Create an account',
  haveAccount: 'I already have an account',
  ended:
    'You were signed out. Your data is still on this device, and it syncs when you sign in again.',
  name: 'Your name',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  showTyping: 'Show what I type',
  hideTyping: 'Hide what I type',
  errors: {
    email: 'Enter an e-mail address, such as name@example.com.',
    password: 'Enter your password.',
    passwordTooShort: 'Use at least 8 characters.',
    passwordTooLong: 'Use at most 256 characters.',
    name: 'Enter the name that you go by.',
    nameTooLong: 'Use at most 80 characters.',
  },
};
