export default {
  title: 'Más',
};
