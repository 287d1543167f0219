export default {
  title: 'Mer',
};
