import { startDatabaseLink } from './databaseLink.js';
import { spawnServer } from './server.js';

/** A server process that a test can kill, start again and cut off its database. */
export const startFragileServer = async settings => {
  const link = await startDatabaseLink(settings.DATABASE_URL);
  const start = PORT =>
    spawnServer({ ...settings, DATABASE_URL: link.url, PORT });
  let running = await start('0');

  return {
    url: running.url,
    link,
    stop: signal => running.stop(signal),
    startAgain: async () => {
      running = await start(running.port);
    },
    close: async () => {
      await running.stop('SIGKILL');
      link.close();
    }
  };
};
