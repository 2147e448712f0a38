import { runAdmin } from '@jarang/server/src/admin/program.js';
import { exitWithOneLine } from '@jarang/server/src/exit.js';

import { claimDevDatabase } from './database.js';
import { devConfig } from './settings.js';

await runAdmin(() => claimDevDatabase().then(devConfig)).catch(exitWithOneLine);
