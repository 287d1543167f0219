export default {
  errors: {
    mediaLocked:
      'Introduce tu código de recuperación para usar fotos y grabaciones en este dispositivo.',
    mediaMissing:
      'Este archivo aún no ha llegado al servidor. Abre Streamside en el dispositivo que lo creó.',
  },
};
