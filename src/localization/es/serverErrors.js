export default {
  unreachable:
    'No se puede conectar con el servidor. Comprueba tu conexión y vuelve a intentarlo.',
  badReply: 'Esa dirección no respondió como un servidor de Streamside.',
  serverFault:
    'El servidor tuvo un problema. Inténtalo de nuevo en un momento.',
  refused: 'El servidor lo ha rechazado.',
  invalid: 'El servidor no pudo usar lo que se envió.',
  notFound: 'El servidor ya no lo tiene.',
  tooLarge: 'Es demasiado grande para enviarlo.',
  tooManyTries:
    'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
  wrongCredentials: 'El correo o la contraseña no son correctos.',
  emailTaken: 'Este correo ya tiene una cuenta. Inicia sesión.',
  signInEnded: 'Vuelve a iniciar sesión para continuar.',
  notMember: 'Ya no estás en este grupo.',
  groupChanged: 'El grupo acaba de cambiar. Inténtalo de nuevo.',
  groupFull:
    'Este grupo está completo. Un grupo admite 200 personas, y el enlace de un amigo es para una.',
  groupInviteEnded:
    'Este enlace caducó o se canceló. Pide otro a quien te lo envió.',
  wrongCode: 'El código no es correcto o ha caducado. Revísalo o pide otro.',
  wrongPassword: 'Esa no es tu contraseña actual.',
  noMail:
    'Este servidor no envía correo. Pide una contraseña nueva a quien lo administra.',
  mailFailed:
    'El servidor no pudo enviar el correo. Vuelve a intentarlo o avisa a quien lo administra.',
  signUpClosed:
    'Este servidor no admite cuentas nuevas. Consulta a quien lo administra, o inicia sesión si ya tienes una.',
  accountFull:
    'El espacio de tu cuenta en el servidor está lleno. Lo que escribiste se conserva en este dispositivo. Pide más espacio a quien lo administra y vuelve a intentarlo.',
  quotaFull:
    'Tu espacio para fotos y grabaciones está lleno. Borra algunas y vuelve a intentarlo.',
  unreadable:
    'La copia del servidor necesita un código de recuperación anterior o una versión más reciente de la aplicación.',
  planLinkClosed: 'Este enlace se anuló o está mal escrito. Pide uno nuevo.',
  planNotShared:
    'Este plan ya no se comparte contigo. Tu progreso se conserva.',
  planFull: 'Este plan ya tiene 200 lectores.',
};
