export default {
  qr: 'Código QR del enlace de invitación',
  title: 'Invitación',
  openInApp: 'Abrir en la app',
  openInBrowser: 'Abrir en el navegador',
  createAccount: 'Crear una cuenta para unirme',
  failed: 'No se puede abrir esta invitación',
  missingTitle: 'Este enlace está incompleto',
  missingText: 'Vuelve a abrir el enlace entero o pide uno nuevo.',
  otherServer:
    'Esta invitación está en un servidor distinto al de tu cuenta. Ábrela en un navegador para unirte allí.',
  newServer:
    'Esta invitación está en otro servidor, que recibirá el correo y la contraseña que escribas. Continúa solo si confías en él.',
};
