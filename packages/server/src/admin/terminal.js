import { Refusal } from '@jarang/shared/errors.js';
import { text } from 'node:stream/consumers';

/** Reads a secret from standard input, where no shell history keeps it. */
export const readSecret = async name => {
  if (process.stdin.isTTY) console.error(`Type the ${name}, Enter, Ctrl-D:`);
  const secret = (await text(process.stdin)).replace(/[\r\n]+$/, '');
  if (!secret.trim() || /[\r\n\0]/.test(secret)) {
    throw new Refusal(
      'invalid_request',
      `Give the ${name} as one line on standard input.`
    );
  }
  return secret;
};

/** A reader that leaves early, as `head` does, must not cut the work short. */
export const outliveReaders = () => {
  process.stderr.on('error', () => {});
  process.stdout.on('error', error => {
    if (error.code === 'EPIPE') return;
    console.error(`Cannot write the output: ${error.message}`);
    process.exitCode = 1;
  });
};

export const printLines = (lines, print = console.log) => {
  if (lines.length === 0) return;
  // A control character in a name could rewrite the administrator's terminal.
  print(lines.map(line => line.replace(/\p{Cc}/gu, ' ')).join('\n'));
};

export const printTable = rows => {
  const widths = rows[0].map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column].length), 0)
  );
  const lines = rows.map(row =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd()
  );
  printLines(lines);
};
