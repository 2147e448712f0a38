import { existsSync } from 'node:fs';
import path from 'node:path';

// Debian keeps daemons in sbin, which an ordinary user's PATH lacks.
const folders = [...process.env.PATH.split(path.delimiter), '/usr/sbin'];

export const findProgram = (...names) =>
  names
    .flatMap(name => folders.map(folder => path.join(folder, name)))
    .find(existsSync);

export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  findProgram('chromium', 'chromium-browser', 'google-chrome');
