export default { title: 'Pray' };
