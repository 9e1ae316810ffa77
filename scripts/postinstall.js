const { main } = require('./support/commands');
const { finishInstall } = require('./support/install');

main(finishInstall);
