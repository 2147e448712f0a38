import { DeviceEventEmitter, Platform } from 'react-native';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { createScriptedWorld } from '../../dev/scripted/world.js';

// The preset leaves this out, and axios looks for it as it loads.
global.XMLHttpRequest = XMLHttpRequest;
const { createApi } = require('@jarang/app/src/services/api');

// What each system gives React Native as a failed request's reason.
const REASONS = Platform.select({
  android: {
    untrusted_certificate: [
      'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
      'Hostname pbx.example not verified:\n    certificate: sha256/AAAA',
      'Unacceptable certificate: CN=Ministry CA',
      'Chain validation failed'
    ],
    unreachable: [
      'Unable to resolve host "ssl.example": No address associated with hostname',
      'Failed to connect to tls.certification.example/192.0.2.1:443'
    ]
  },
  ios: {
    untrusted_certificate: [
      'The certificate for this server is invalid.',
      'An SSL error has occurred and a secure connection to the server cannot be made.',
      'A TLS error caused the secure connection to fail.',
      'Сертификат для данного сервера недействителен.',
      'Произошла ошибка SSL. Безопасное подключение к серверу невозможно.'
    ],
    unreachable: ['Could not connect to the server.']
  }
});

const failRequestsWith = reason => {
  const urls = [];
  jest
    .spyOn(RCTNetworking, 'sendRequest')
    .mockImplementation((method, trackingName, url, ...rest) => {
      const id = urls.push(url);
      rest.find(value => typeof value === 'function')(id);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, reason]);
    });
  return urls;
};

describe.each(Object.keys(REASONS))('sign-in says %s', code => {
  test.each(REASONS[code])('and sends no password, after: %s', async reason => {
    const urls = failRequestsWith(reason);
    const world = createScriptedWorld({ createApi });
    const { runtime } = await world.launch({ signIn: false });

    await expect(
      runtime.signIn({
        address: 'pbx.example',
        username: 'aziz',
        password: 'secret'
      })
    ).rejects.toMatchObject({ code });
    expect(urls).toEqual(['https://pbx.example/health']);
  });
});
