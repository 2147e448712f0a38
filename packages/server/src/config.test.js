import { loadConfig } from './config.js';

const GOOD = {
  DATABASE_URL: 'postgres://localhost/jarang',
  SECRET_KEY: 'ab'.repeat(32),
  SIP_HOST: 'pbx.example.uz',
  SIP_PORT: '8443',
  SIP_TRANSPORT: 'wss'
};

test('the defaults are loopback, no proxy and no ICE servers', () => {
  expect(loadConfig(GOOD)).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustProxy: false,
    sip: { domain: 'pbx.example.uz', path: '/ws', iceServers: [] }
  });
});

test.each([
  [{ SECRET_KEY: '' }, 'SECRET_KEY is required'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY must be 64 hex digits'],
  [{ SIP_TRANSPORT: 'ws' }, 'SIP_TRANSPORT must be wss'],
  [{ PORT: 'eighty' }, 'PORT must be a port number'],
  [{ ICE_SERVERS: '[oops' }, 'ICE_SERVERS must be'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must be'],
  [{ TRUST_PROXY: '10.0.0.0/33' }, 'TRUST_PROXY must be'],
  [{ PHONE_COUNTRY: 'UK' }, 'PHONE_COUNTRY must be'],
  [{ TLS_CERT_FILE: 'a.pem' }, 'must be set together']
])('%j is refused', (change, message) => {
  expect(() => loadConfig({ ...GOOD, ...change })).toThrow(message);
});
