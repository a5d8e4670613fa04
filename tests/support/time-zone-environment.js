const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the time zone of its `@timeZone` docblock pragma. A test cannot set `process.env.TZ`
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    const defaultTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas.timeZone ?? defaultTimeZone;
    super(config, context);
    this.defaultTimeZone = defaultTimeZone;
  }

  async teardown() {
    process.env.TZ = this.defaultTimeZone;
    await super.teardown();
  }
};
