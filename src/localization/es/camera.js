export default {
  title: 'Cámara',
  take: 'Tomar la foto',
  denied: 'Permite que Streamside use la cámara o elige una imagen.',
  settings: 'Ajustes',
};
