const { execFileSync } = require('node:child_process');

// Built once here, so that test workers do not race to build it.
module.exports = () => {
  execFileSync(process.execPath, ['scripts/build.js', 'core']);
};
