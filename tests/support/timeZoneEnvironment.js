const { TestEnvironment } = require('jest-environment-node');

/** Sets the worker's time zone. A test cannot, because its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
