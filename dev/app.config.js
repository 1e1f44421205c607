const { expo } = require('../app.json');

/** Expo resolves asset paths from dev/, so each `./path` of the root config becomes `../path`. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
