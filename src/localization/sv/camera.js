export default {
  title: 'Kamera',
  take: 'Ta bilden',
  denied: 'Låt Streamside använda kameran eller välj en bild i stället.',
  settings: 'Inställningar',
};
