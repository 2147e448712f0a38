// Gives the service worker this build's files, and a name that changes with them.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const files = readdirSync('dist', { recursive: true })
  .filter(file => statSync(`dist/${file}`).isFile() && !/\.(br|gz)$/.test(file))
  .sort();

const hash = createHash('sha256');
for (const file of files) hash.update(readFileSync(`dist/${file}`));

const paths = files.map(file =>
  file === 'index.html' ? '/' : `/${file.replaceAll(path.sep, '/')}`
);

writeFileSync(
  'dist/offline.js',
  `const BUILD = 'jarang-app-${hash.digest('hex').slice(0, 16)}';
const FILES = ${JSON.stringify(paths)};
${readFileSync('scripts/offlineWorker.js')}`
);
