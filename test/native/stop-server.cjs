const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.demoServerProcess.disconnect();
  await once(globalThis.demoServerProcess, 'exit');
};
