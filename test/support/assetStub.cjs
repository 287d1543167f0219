module.exports = 'Asset';
