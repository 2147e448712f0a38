import { Refusal } from '@jarang/shared/errors.js';
import { text } from 'node:stream/consumers';

/** Reads a secret from standard input, where no shell history keeps it. */
export const readSecret = async name => {
  if (process.stdin.isTTY) console.error(`Type the ${name}, Enter, Ctrl-D:`);
  const secret = (await text(process.stdin)).replace(/[\r\n]+$/, '');
  if (!secret || /[\r\n\0]/.test(secret)) {
    throw new Refusal(
      'invalid_request',
      `Give the ${name} as one line on standard input.`
    );
  }
  return secret;
};

export const printTable = rows => {
  // A control character in a name could rewrite the administrator's terminal.
  const cells = rows.map(row => row.map(cell => cell.replace(/\p{Cc}/gu, ' ')));
  const widths = cells[0].map((_, column) =>
    cells.reduce((widest, row) => Math.max(widest, row[column].length), 0)
  );
  const lines = cells.map(row =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd()
  );
  console.log(lines.join('\n'));
};
