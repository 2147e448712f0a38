import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export const startMailbox = async () => {
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      const mail = { to: envelope.rcptTo[0].address, raw: await text(stream) };
      done();
      arrivals.emit('mail', mail);
    }
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'jarang@ministry.example'
    },
    nextMail: async () => (await once(arrivals, 'mail'))[0],
    close: () => new Promise(resolve => smtp.close(resolve))
  };
};
