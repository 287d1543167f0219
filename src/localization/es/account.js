export default {
  title: 'Cuenta',
  sync: {
    synced: 'Sincronizado',
    waiting_one: '{{count}} cambio en espera',
    waiting_other: '{{count}} cambios en espera',
    offline: 'Esperando conexión',
    keptHere:
      'Lo que haces se guarda aquí y se sincroniza al conectar con el servidor.',
    failed: 'La sincronización falló',
    refused_one: '{{count}} cambio no se pudo sincronizar',
    refused_other: '{{count}} cambios no se pudieron sincronizar',
    unreadable_one: 'Sincronizado, pero {{count}} elemento no se abre',
    unreadable_other: 'Sincronizado, pero {{count}} elementos no se abren',
  },
  confirm: {
    title: 'Confirma tu correo',
    text: 'Así podrás entrar con un código y restablecer tu contraseña.',
    action: 'Confirmar',
    done: 'Tu correo está confirmado.',
  },
  password: {
    change: 'Cambiar contraseña',
    current: 'Contraseña actual',
    hint: 'Al menos 8 caracteres. Se cierra la sesión en tus otros dispositivos.',
    changed: 'Tu contraseña ha cambiado.',
  },
  devices: {
    title: 'Dispositivos',
    text: 'Tienen la sesión iniciada en tu cuenta. Si no reconoces alguno, cierra su sesión y cambia tu contraseña.',
    current: 'Este dispositivo',
    unnamed: 'Dispositivo desconocido',
    seen: 'Último uso: {{date}}',
    signOut: 'Cerrar sesión en {{name}}',
    signedOut: 'Se cerró la sesión en ese dispositivo.',
  },
  data: {
    title: 'Tus datos',
    summary: 'Exportar, restaurar o eliminar',
    export: {
      title: 'Exportar todo',
      text: 'Un archivo con tus hábitos, notas, versículos, oraciones, diario, fotos y grabaciones. No va cifrado, así que guárdalo en un lugar privado.',
      action: 'Exportar',
      done_one: 'El archivo contiene {{count}} elemento.',
      done_other: 'El archivo contiene {{count}} elementos.',
    },
    restore: {
      title: 'Restaurar desde un archivo',
      text: 'Añade a esta cuenta lo que hay en una exportación, aunque sea de otro servidor. No se quita nada de lo que tienes ahora.',
      action: 'Elegir archivo',
      done_one: '{{count}} elemento restaurado.',
      done_other: '{{count}} elementos restaurados.',
    },
    vaultLocked:
      'Tus oraciones, diario, ayunos, fotos y grabaciones están bloqueados en este dispositivo. No se exportan ni se restauran hasta que introduzcas tu código de recuperación.',
    unlock: 'Desbloquear',
    behind:
      'La sincronización no terminó, así que pueden faltar los últimos cambios de tus otros dispositivos.',
    locked_one:
      'Se omitió {{count}} elemento privado porque este dispositivo no tiene código de recuperación. Desbloquea y vuelve a restaurar.',
    locked_other:
      'Se omitieron {{count}} elementos privados porque este dispositivo no tiene código de recuperación. Desbloquea y vuelve a restaurar.',
    missingFiles_one: 'No se pudo incluir {{count}} foto o grabación.',
    missingFiles_other: 'No se pudieron incluir {{count}} fotos o grabaciones.',
    unreadable_one: '{{count}} elemento no se pudo leer y se omitió.',
    unreadable_other: '{{count}} elementos no se pudieron leer y se omitieron.',
  },
  delete: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    text: 'Todo se borra del servidor y de este dispositivo, incluidos oraciones, diario, fotos y grabaciones, bloqueados o no. No se puede deshacer.',
  },
  errors: {
    notAnExport:
      'No es una exportación de Streamside o está dañada. Elige el archivo .zip que creó Exportar.',
    newerData:
      'Estos datos son de una versión más reciente de Streamside. Actualiza primero la aplicación.',
    mediaLocked:
      'Introduce tu código de recuperación para usar fotos y grabaciones en este dispositivo.',
    mediaMissing:
      'Este archivo aún no ha llegado al servidor. Abre Streamside en el dispositivo que lo creó.',
  },
};
