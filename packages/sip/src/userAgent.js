import { contactNameOf } from '@jarang/shared/push.js';
import { SIPExtension } from 'sip.js/lib/api/user-agent-options.js';
import { UserAgent } from 'sip.js/lib/api/user-agent.js';

import { addressOf, quotableName } from './addresses.js';
import { SocketTransport } from './transport.js';

const RING_LIMIT_S = 180;

export const createUserAgent = ({ account, transportOptions, delegate }) => {
  const { transport, host, port, path } = account;
  // The same Contact after a restart replaces the old binding on the PBX.
  const contactName = contactNameOf(account.deviceId);

  return new UserAgent({
    uri: addressOf(account.username, account.domain),
    displayName: quotableName(account.displayName),
    authorizationPassword: account.secret,
    contactName,
    viaHost: `j${contactName}.invalid`,
    userAgentString: 'Jarang',
    noAnswerTimeout: RING_LIMIT_S,
    sipExtensionReplaces: SIPExtension.Supported,
    // A call that is refused unseen must not ring for its caller first.
    sendInitialProvisionalResponse: false,
    // Its log quotes whole messages and the digest's HA1.
    logBuiltinEnabled: false,
    logLevel: 'error',
    gracefulShutdown: false,
    transportConstructor: SocketTransport,
    transportOptions: {
      url: `${transport}://${host}:${port}${path}`,
      ...transportOptions
    },
    sessionDescriptionHandlerFactory: session => session.data.handler,
    delegate
  });
};
