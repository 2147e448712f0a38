import { createSenders } from './src/codes/senders.js';
import { loadConfig, readEnvironment } from './src/config.js';
import { exitWithOneLine } from './src/exit.js';
import { startServer } from './src/server.js';

try {
  const config = loadConfig(readEnvironment());
  const server = await startServer({ config, ...createSenders(config) });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, server.close);
} catch (error) {
  exitWithOneLine(error);
}
