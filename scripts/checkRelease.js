const { main } = require('./support/commands');
const { installWhatIsMissing } = require('./support/install');

main(async () => {
  installWhatIsMissing();
  await require('./release/nativeProjects').checkNativeProjects();
  await require('./release/bundles').checkBundles();
  console.error('\nThe release checks passed.');
});
