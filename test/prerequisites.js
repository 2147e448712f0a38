// Names a missing prerequisite in one line, before any test meets it.
import { exitWithOneLine } from '@jarang/server/src/exit.js';
import { Refusal } from '@jarang/shared/errors.js';

import { findChromium, findProgram } from './support/programs.js';
import { runSql, urlOfDatabase } from '../dev/database.js';

const INTEROP_PROGRAMS = [
  'kamailio',
  'rtpengine',
  'baresip',
  'linphonec',
  'sipp',
  'openssl',
  'pg_dump',
  'psql'
];

const check = async () => {
  const needed = process.argv[2] === 'interop' ? INTEROP_PROGRAMS : [];
  const missing = needed.filter(name => !findProgram(name));
  if (!findChromium()) missing.push('Chromium (or set CHROMIUM_PATH)');
  if (missing.length > 0) {
    throw new Refusal('missing', `Install ${missing.join(', ')} first.`);
  }
  await runSql(urlOfDatabase('postgres'), 'select 1');
};

await check().catch(exitWithOneLine);
