import { runAdmin } from './src/admin/program.js';
import { loadConfig, readEnvironment } from './src/config.js';
import { exitWithOneLine } from './src/exit.js';

await runAdmin(() => loadConfig(readEnvironment())).catch(exitWithOneLine);
