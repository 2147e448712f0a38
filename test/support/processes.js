import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import net from 'node:net';

export const freePort = async () => {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

/** Starts a program whose output can be waited on. It ends when we do. */
export const startProcess = (command, args, options) => {
  const child = spawn(command, args, options);
  const changes = new EventEmitter();
  const printed = { stdout: '', stderr: '', all: '' };
  let hasEnded = false;

  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', text => {
      printed[name] += text;
      printed.all += text;
      changes.emit('change');
    });
  }
  const kill = () => child.kill();
  process.setMaxListeners(0).on('exit', kill);
  const ended = once(child, 'close').then(([code]) => {
    hasEnded = true;
    process.off('exit', kill);
    changes.emit('change');
    return { code, stdout: printed.stdout, stderr: printed.stderr };
  });

  return {
    child,
    ended,
    output: () => printed.all,

    /** Gives the match of `pattern` in the output after position `from`. */
    waitFor: async (pattern, from = 0) => {
      for (;;) {
        const match = pattern.exec(printed.all.slice(from));
        if (match) return match;
        if (hasEnded) throw new Error(`${command} ended:\n${printed.all}`);
        await once(changes, 'change');
      }
    },

    stop: signal => {
      child.kill(signal);
      return ended;
    }
  };
};
