import { loadConfig, readEnvironment } from './src/config.js';
import { exitWithOneLine } from './src/exit.js';
import { startServer } from './src/server.js';

try {
  const server = await startServer({ config: loadConfig(readEnvironment()) });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, server.close);
} catch (error) {
  exitWithOneLine(error);
}
