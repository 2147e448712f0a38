import { parseServerAddress, serverUrlFor } from './serverAddress';

test.each([
  ['phone.example.uz', 'https://phone.example.uz'],
  [' HTTPS://Phone.Example.uz:8443/ ', 'https://phone.example.uz:8443'],
  ['http://10.0.0.5:4000', 'https://10.0.0.5:4000'],
  ['[2001:db8::5]:4000', 'https://[2001:db8::5]:4000'],
  ['127.0.0.1.example.uz:4000', 'https://127.0.0.1.example.uz:4000'],
  ['localhost:4000', 'http://localhost:4000'],
  ['https://127.0.0.1:4000', 'https://127.0.0.1:4000']
])('%s leads to %s', (typed, url) => {
  expect(serverUrlFor(typed)).toBe(url);
});

test.each([
  '',
  '10.0.0',
  '256.1.1.1',
  'host:0',
  'host:70000',
  'me@host',
  '-host.uz',
  'host/path',
  '[1:2]'
])('"%s" is no address', typed => {
  expect(parseServerAddress(typed)).toBeNull();
});
