const { loadYoga } = require('yoga-layout/load');
const AppEnvironment = require('../support/environment');

/** Adds `Yoga`, an ES module that Jest cannot load inside a test. */
module.exports = class extends AppEnvironment {
  async setup() {
    await super.setup();
    this.global.Yoga = await loadYoga();
  }
};
