import { createSenders } from './src/codes/senders.js';
import { loadConfig, readEnvironment } from './src/config.js';
import { exitWithOneLine } from './src/exit.js';
import { startServer } from './src/server.js';

try {
  const config = loadConfig(readEnvironment());
  const server = await startServer({ config, ...createSenders(config) });
  // Not `once`: Ctrl-C arrives twice, from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () =>
      server.close().then(() => process.exit(), exitWithOneLine)
    );
  }
} catch (error) {
  exitWithOneLine(error);
}
