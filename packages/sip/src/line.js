import { UserAgent } from 'sip.js/lib/api/user-agent.js';

import { addressOf, quotableName } from './addresses.js';
import { createHeartbeat } from './heartbeat.js';
import { createRegistrar } from './registrar.js';
import { keepRegistered } from './registration.js';
import { SocketTransport } from './transport.js';

const RING_LIMIT_S = 180;

/** One account's connection to the PBX, kept open and registered. */
export const openLine = ({
  account,
  platform,
  isInCall,
  onStatus,
  onInvite
}) => {
  const { host, port, path, domain } = account;
  // The same Contact after a restart replaces the old binding on the PBX.
  const contactName = account.deviceId.replace(/\W/g, '').slice(0, 12);

  const reconnect = () => {
    heartbeat.stop();
    userAgent.transport.abandon();
    // Otherwise a try is due, or is about to fail and set the next.
    if (registration.state() === 'registered') registration.tryNow();
  };

  const userAgent = new UserAgent({
    uri: addressOf(account.username, domain),
    displayName: quotableName(account.displayName),
    authorizationPassword: account.secret,
    contactName,
    viaHost: `j${contactName}.invalid`,
    userAgentString: 'Jarang',
    noAnswerTimeout: RING_LIMIT_S,
    // Its log quotes whole messages and the digest's HA1.
    logBuiltinEnabled: false,
    logLevel: 'error',
    gracefulShutdown: false,
    transportConstructor: SocketTransport,
    transportOptions: {
      url: `${account.transport}://${host}:${port}${path}`,
      openSocket: platform.openSocket,
      onTraffic: () => heartbeat.noteTraffic()
    },
    sessionDescriptionHandlerFactory: session => session.data.media,
    delegate: { onInvite, onDisconnect: reconnect }
  });

  const registrar = createRegistrar(userAgent);
  const registration = keepRegistered({
    isInCall,
    report: onStatus,
    attempt: async () => {
      await userAgent.start();
      await userAgent.transport.connect();
      return registrar.register();
    }
  });

  // OPTIONS, because not every PBX answers the blank-line ping.
  const ping = () => {
    const core = userAgent.userAgentCore;
    const pbx = addressOf('', domain);
    const { uri } = userAgent.configuration;
    core.request(core.makeOutgoingRequestMessage('OPTIONS', pbx, uri, pbx, {}));
  };
  const heartbeat = createHeartbeat({ ping, isInCall, onSilence: reconnect });

  registration.tryNow();

  return {
    userAgent,
    isRegistered: () => registration.state() === 'registered',
    check: () => {
      const state = registration.state();
      if (state === 'registered') heartbeat.probe();
      else if (state === 'offline') registration.tryNow();
    },
    close: async () => {
      const wasRegistered = registration.state() === 'registered';
      registration.stop();
      if (wasRegistered) await registrar.unregister().catch(() => {});
      heartbeat.stop();
      await userAgent.stop();
    }
  };
};
