import { watchEndedTokens } from './auth/endedTokens.js';
import { latestVersion } from './directory/pages.js';

const EVERY_MS = 750;

const watchDirectory = ({ db, io }) => {
  let known = null;
  // Phones that have this version then need no request when they reconnect.
  io.on('connection', socket => socket.emit('directory:changed', known));
  return async () => {
    const mark = (await latestVersion(db))?.mark ?? null;
    if (mark !== known) io.local.emit('directory:changed', mark);
    known = mark;
  };
};

/**
 * Follows what the admin command and other processes change. It polls because a
 * notification is lost while the database connection is down.
 */
export const watchDatabase = services => {
  const checks = [watchEndedTokens(services), watchDirectory(services)];
  let round = null;
  const checkAll = () => {
    round ??= Promise.all(checks.map(check => check()))
      .catch(err => services.logger.debug({ err }, 'database watch failed'))
      .finally(() => {
        round = null;
      });
  };
  const timer = setInterval(checkAll, EVERY_MS);
  checkAll();
  services.onClose(() => {
    clearInterval(timer);
    return round;
  });
};
