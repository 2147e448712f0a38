import { runAdmin } from '@jarang/server/src/admin/program.js';
import { exitWithOneLine } from '@jarang/server/src/exit.js';

import { prepareDevConfig } from './settings.js';

await runAdmin(prepareDevConfig).catch(exitWithOneLine);
