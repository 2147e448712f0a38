import nodemailer from 'nodemailer';

const TIMEOUT_MS = 15_000;

const createMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { address: to }, subject, text })
  };
};

const createSmsSender = ({ smsGatewayUrl }) => {
  const url = new URL(smsGatewayUrl);
  const headers = { 'Content-Type': 'application/json' };
  if (url.username) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.Authorization = `Basic ${Buffer.from(login).toString('base64')}`;
    // fetch refuses a URL that holds a login.
    Object.assign(url, { username: '', password: '' });
  }
  return {
    send: async ({ to, text }) => {
      const { ok, status } = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS)
      });
      if (!ok) throw new Error(`The SMS gateway answered ${status}`);
    }
  };
};

/** The mail and SMS interfaces, each only if its setting is there. */
export const createSenders = config => ({
  mailer: config.smtpUrl && createMailer(config),
  sms: config.smsGatewayUrl && createSmsSender(config)
});
