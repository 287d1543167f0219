export default {
  title: 'Recordatorios',
  allow: 'Permitir',
  openSettings: 'Ajustes',
  phone: {
    undetermined:
      'Permite las notificaciones para recibir tus recordatorios en este dispositivo.',
    denied:
      'Las notificaciones de Streamside están desactivadas, así que no verás recordatorios. Tus horas se conservan.',
  },
  browser: {
    granted:
      'En el navegador, los recordatorios solo aparecen con Streamside abierto. La app del teléfono avisa también cerrada.',
    undetermined:
      'Permite las notificaciones para recibir recordatorios aquí. El navegador solo los muestra con Streamside abierto.',
    denied:
      'Este navegador bloquea las notificaciones. Permítelas en los ajustes del sitio para recibir recordatorios con Streamside abierto, o usa la app del teléfono.',
    unavailable:
      'Este navegador no puede mostrar recordatorios. Tus horas se conservan y la app del teléfono las usa.',
  },
};
