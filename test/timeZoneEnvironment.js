const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts each test in `DEFAULT_TIME_ZONE` and gives it the global `setTimeZone(name)`. A test
 * cannot set `process.env.TZ` itself, because Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
