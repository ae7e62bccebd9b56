const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const child = fork(require.resolve('./demo-server.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.demoServerProcess = child;
  const demoServer = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`demo-server.ts exited with code ${code}`)));
  });
  process.env.DEMO_SERVER = JSON.stringify(demoServer);
};
