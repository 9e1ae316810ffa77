const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { firstLineOf, keepTestsFor } = require('./platformTags');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.platform = config.projectConfig.haste.defaultPlatform;
    this.firstLine = firstLineOf(context.testPath);
  }

  handleTestEvent({ name }, { rootDescribeBlock }) {
    if (name === 'run_start') keepTestsFor(this.platform, rootDescribeBlock, this.firstLine);
  }
};
