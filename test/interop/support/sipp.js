import { expect } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { startProcess } from '../../support/processes.js';
import { scratchFolder } from '../../support/tones.js';

export const SIPP_HERTZ = 1000;

// G.711's digital milliwatt: one period of 1 kHz in mu-law.
const PERIOD = Buffer.from('1e0b0b1e9e8b8b9e', 'hex');

/**
 * Plays one of scenarios/ once, on the PBX's trunk. `values` fill the scenario's
 * own [keywords].
 */
export const startSipp = (scenario, ports, values = {}) => {
  const file = new URL(`../scenarios/${scenario}.xml`, import.meta.url);
  const cwd = scratchFolder();
  writeFileSync(`${cwd}/tone.ulaw`, Buffer.alloc(8000, PERIOD));
  const sipp = startProcess(
    'sipp',
    [
      ['-sf', fileURLToPath(file), '-m', '1', '-nostdin'],
      ['-trace_msg', '-message_file', 'messages.log'],
      ['-i', '127.0.0.1', '-p', ports.trunk, '-bind_local'],
      ['-mi', '127.0.0.1', '-ci', '127.0.0.1'],
      ['-key', 'gateway', `127.0.0.1:${ports.gateway}`],
      ...Object.entries(values).map(entry => ['-key', ...entry]),
      `127.0.0.1:${ports.pbx}`
    ].flat(),
    { cwd }
  );
  return {
    output: () => readFileSync(`${cwd}/messages.log`) + sipp.output(),
    expectSuccess: async () => expect((await sipp.ended).code).toBe(0),
    close: () => sipp.stop('SIGKILL')
  };
};
