const fs = require('node:fs');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { keepTestsFor } = require('./platformTags');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.platform = config.projectConfig.haste.defaultPlatform;
    [this.firstLine] = fs.readFileSync(context.testPath, 'utf8').split('\n');
  }

  handleTestEvent({ name }, { rootDescribeBlock }) {
    if (name === 'run_start') keepTestsFor(this.platform, rootDescribeBlock, this.firstLine);
  }
};
