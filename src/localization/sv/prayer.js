export default { title: 'Be' };
