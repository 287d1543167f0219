export default {
  recoveryCode: 'Código de recuperación',
  encrypted: 'Cifrado de extremo a extremo',
  setUpTitle: 'Mantén estas palabras en privado',
  setUpText:
    'Tus oraciones, diario, ayunos, fotos y grabaciones se cifran en este dispositivo con una clave que solo tú tienes. El servidor no puede leerlos.',
  setUp: 'Crear mi clave',
  browserNotice:
    'En un navegador, el cifrado te protege si se filtra la base de datos, pero no de un servidor que altere esta página. La app del teléfono protege de ambas cosas.',
  codeTitle: 'Guarda tu código de recuperación',
  codeText:
    'Anótalo o guárdalo en un gestor de contraseñas. Lo necesitas en cada dispositivo nuevo.',
  warning:
    'Si pierdes este código y tus dispositivos, nadie podrá recuperar tus oraciones ni tu diario. Restablecer la contraseña no los devuelve.',
  copyCode: 'Copiar código',
  noted: 'Ya lo guardé',
  beforeSignOut:
    'Guarda este código de recuperación. Lo necesitas para volver a abrir tus oraciones y tu diario.',
  unlockTitle: 'Desbloquea en este dispositivo',
  unlockText:
    'Escribe o pega tu código de recuperación. Un dispositivo ya desbloqueado lo muestra en Ajustes.',
  unlock: 'Desbloquear',
  lost: 'He perdido mi código',
  startOverTitle: '¿Empezar de nuevo con otra clave?',
  startOverText:
    'Lo que escribiste seguirá bloqueado salvo que encuentres el código anterior. Sales de todos los grupos, se cierran los que creaste y se cierra la sesión en tus otros dispositivos.',
  startOver: 'Empezar de nuevo',
  earlierTitle: '¿Encontraste un código anterior?',
  earlierText:
    'Escríbelo para abrir en este dispositivo lo que guardaste antes de empezar de nuevo.',
  unreadable_one:
    '{{count}} elemento del servidor no se puede abrir. Fue alterado o necesita un código anterior. No se reemplazó nada en este dispositivo.',
  unreadable_other:
    '{{count}} elementos del servidor no se pueden abrir. Fueron alterados o necesitan un código anterior. No se reemplazó nada en este dispositivo.',
  errors: {
    codeLength:
      'Un código de recuperación tiene 52 letras y cifras. Este tiene {{typed}}.',
    wrongCode:
      'Ese no es el código de esta cuenta. Revisa cada grupo de cuatro.',
    earlierCode:
      'Ese código es de antes de empezar de nuevo. Escribe también el más reciente.',
    locked:
      'Abre primero la pestaña Orar para configurar o desbloquear el cifrado.',
    unreadable: 'No se puede abrir. Fue alterado o se cifró con otra clave.',
  },
};
