export default { title: 'Orar' };
