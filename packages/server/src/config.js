import { Refusal } from '@jarang/shared/errors.js';
import { isHost, isLoopback } from '@jarang/shared/hosts.js';
import dotenv from 'dotenv';
import phoneMetadata from 'libphonenumber-js/min/metadata';
import { isIP } from 'node:net';
import { array, number, object, string } from 'yup';

const missing = ({ path }) => `${path} is required`;
const mustBe =
  what =>
  ({ path }) =>
    `${path} must be ${what}`;

const port = lowest => {
  const message = mustBe('a port number');
  return number()
    .typeError(message)
    .integer(message)
    .min(lowest, message)
    .max(65535, message);
};

const host = () =>
  string()
    .lowercase()
    .test('host', mustBe('a host name or IP address'), v => !v || isHost(v));

const url = (...schemes) =>
  string().test(
    'url',
    mustBe(
      `a URL that starts with ${schemes[0]}://, with any password percent-encoded`
    ),
    value =>
      !value ||
      (URL.canParse(value) &&
        schemes.includes(new URL(value).protocol.slice(0, -1)))
  );

const iceServers = array()
  .transform((_, text) => {
    if (!text.startsWith('[')) {
      return text.split(',').map(urls => ({ urls: urls.trim() }));
    }
    try {
      return JSON.parse(text);
    } catch {
      return [{}];
    }
  })
  .test(
    'ice',
    mustBe('stun: URLs with commas between them, or a JSON array of servers'),
    servers =>
      servers.every(server =>
        [server?.urls].flat().every(each => /^(stun|turn)s?:\S+$/.test(each))
      )
  )
  .default([]);

const isProxy = text => {
  const [, address, bits = 1] = /^(.*?)(?:\/(\d+))?$/s.exec(text.trim());
  const mostBits = { 4: 32, 6: 128 }[isIP(address)];
  return text.trim() === 'loopback' || (bits > 0 && bits <= mostBits);
};

const settingsSchema = object({
  DATABASE_URL: url('postgres', 'postgresql').required(missing),
  SECRET_KEY: string()
    .required(missing)
    .matches(/^[\da-f]{64}$/i, mustBe('64 hex digits (openssl rand -hex 32)')),
  HOST: string().default('127.0.0.1'),
  PORT: port(0).default(4000),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string().test(
    'pair',
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    (key, { parent }) => !key === !parent.TLS_CERT_FILE
  ),
  TRUST_PROXY: string()
    .lowercase()
    .test(
      'proxies',
      mustBe(
        'a number of proxies, or their addresses with commas between them'
      ),
      value =>
        /^(true|false|\d+)$/.test(value) || value.split(',').every(isProxy)
    )
    .default('false'),
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  SIP_HOST: host().required(missing),
  SIP_PORT: port(1).required(missing),
  SIP_TRANSPORT: string()
    .lowercase()
    .required(missing)
    .test(
      'secure',
      mustBe('wss, or ws when SIP_HOST is a loopback address'),
      (value, { parent }) =>
        !value ||
        value === 'wss' ||
        (value === 'ws' && isLoopback(parent.SIP_HOST ?? ''))
    ),
  SIP_PATH: string()
    .matches(/^\/\S*$/, mustBe('a path that starts with /'))
    .default('/ws'),
  SIP_DOMAIN: host(),
  ICE_SERVERS: iceServers,
  PHONE_COUNTRY: string()
    .uppercase()
    .oneOf(
      Object.keys(phoneMetadata.countries),
      mustBe('a two-letter country code, such as UZ')
    )
    .default('UZ'),
  OUTSIDE_LINE_PREFIX: string()
    .matches(/^[\d*#]{0,6}$/, mustBe('up to 6 digits'))
    .default(''),
  VOICEMAIL_NUMBER: string().matches(/^[\d+*#]{1,20}$/, mustBe('a number')),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: string().test(
    'sender',
    'MAIL_FROM is required with SMTP_URL',
    (from, { parent }) => Boolean(from) || !parent.SMTP_URL
  ),
  SMS_GATEWAY_URL: url('https', 'http'),
  GATEWAY_SECRET: string().min(16, mustBe('at least 16 characters'))
});

// `true` would let any client name its own address, so it means one proxy.
const trustedProxies = value => {
  if (value === 'false') return false;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
};

const readSettings = environment => {
  const given = Object.keys(settingsSchema.fields)
    .map(name => [name, environment[name]?.trim()])
    .filter(([, value]) => value);
  try {
    return settingsSchema.validateSync(Object.fromEntries(given), {
      abortEarly: false
    });
  } catch (error) {
    throw new Refusal(
      'invalid_settings',
      `Check the settings in the environment or .env: ${error.errors.join('; ')}.`
    );
  }
};

export const readEnvironment = () => {
  const { error } = dotenv.config({ quiet: true });
  if (error && error.code !== 'ENOENT') {
    throw new Refusal('invalid_settings', `Cannot read .env: ${error.message}`);
  }
  return process.env;
};

export const loadConfig = environment => {
  const settings = readSettings(environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    secretKey: Buffer.from(settings.SECRET_KEY, 'hex'),
    host: settings.HOST,
    port: settings.PORT,
    tls: settings.TLS_CERT_FILE && {
      certFile: settings.TLS_CERT_FILE,
      keyFile: settings.TLS_KEY_FILE
    },
    trustProxy: trustedProxies(settings.TRUST_PROXY),
    logLevel: settings.LOG_LEVEL,
    // The server serves the browser build itself, so no other origin is needed.
    allowedOrigins: [],
    sip: {
      host: settings.SIP_HOST,
      port: settings.SIP_PORT,
      transport: settings.SIP_TRANSPORT,
      path: settings.SIP_PATH,
      domain: settings.SIP_DOMAIN ?? settings.SIP_HOST,
      iceServers: settings.ICE_SERVERS
    },
    dialPlan: {
      country: settings.PHONE_COUNTRY,
      outsideLinePrefix: settings.OUTSIDE_LINE_PREFIX,
      voicemailNumber: settings.VOICEMAIL_NUMBER ?? null
    },
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    gatewaySecret: settings.GATEWAY_SECRET
  };
};
