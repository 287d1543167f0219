export default {
  title: 'More',
};
