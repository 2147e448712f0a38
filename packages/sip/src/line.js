import { createEmitter } from '@jarang/shared/emitter.js';
import { UserAgentState } from 'sip.js/lib/api/user-agent-state.js';

import { addressOf } from './addresses.js';
import { createHeartbeat } from './heartbeat.js';
import { createRegistrar } from './registrar.js';
import { keepRegistered } from './registration.js';
import { createUserAgent } from './userAgent.js';
import { createVoicemail } from './voicemail.js';

const CONNECT_LIMIT_MS = 5000;
// The NOTIFY by which the gateway asks for a new REGISTER.
const REGISTER_EVENT = 'jarang-register';
const HASTE = { leastMs: 500, growthMs: 25, handshakes: 4 };

// OPTIONS, because not every PBX answers the blank-line ping.
const ping = ({ userAgentCore: core, configuration: { uri } }) => {
  const pbx = addressOf('', uri.host);
  core.request(core.makeOutgoingRequestMessage('OPTIONS', pbx, uri, pbx, {}));
};

/**
 * One account's connection to the PBX, kept open and registered. It emits
 * `lost` for each socket that goes, and `registered` for each REGISTER granted.
 */
export const openLine = ({ account, platform, isInCall, emit, onInvite }) => {
  const events = createEmitter();
  let triesSinceLoss = 0;
  let isNetworkNew = false;
  let isClosing = false;

  const hastyLimitMs = () =>
    Math.max(HASTE.leastMs, HASTE.handshakes * transport.handshakeMs);

  // A socket opened into a dead network hangs on for seconds after its return.
  // A call cannot wait for that, but a new network may simply be a slow one.
  const connectLimitMs = () => {
    const isPatient = isNetworkNew || !isInCall();
    isNetworkNew = false;
    if (isPatient) return CONNECT_LIMIT_MS;
    const grownMs = HASTE.growthMs * triesSinceLoss++;
    return Math.min(CONNECT_LIMIT_MS, hastyLimitMs() + grownMs);
  };

  const onDisconnect = () => {
    triesSinceLoss = 0;
    heartbeat.stop();
    // Otherwise a try is due, or is about to fail and set the next.
    if (isRegistered()) registration.tryNow();
    events.emit('lost');
  };

  const onNotify = notification => {
    if (notification.request.getHeader('event') !== REGISTER_EVENT) {
      return voicemail.onNotify(notification);
    }
    notification.accept();
    if (isClosing || registration.state() === 'failed') return;
    voicemail.forget();
    registration.tryNow();
  };

  const onTraffic = () => heartbeat.noteTraffic();
  const userAgent = createUserAgent({
    account,
    transportOptions: {
      openSocket: platform.openSocket,
      connectLimitMs,
      onTraffic
    },
    delegate: { onInvite, onDisconnect, onNotify, onConnect: onTraffic }
  });
  const { transport } = userAgent;

  const registrar = createRegistrar(userAgent);
  const registration = keepRegistered({
    isInCall,
    report: status => emit('registration', status),
    attempt: async () => {
      const isStarted = userAgent.state === UserAgentState.Started;
      await (isStarted ? transport.connect() : userAgent.start());
      const grantedSec = await registrar.register();
      transport.sendWaiting();
      events.emit('registered');
      return grantedSec;
    }
  });
  const isRegistered = () => registration.state() === 'registered';

  const heartbeat = createHeartbeat({
    isInCall,
    ping: () => ping(userAgent),
    onSilence: () => transport.abandon()
  });

  const voicemail = createVoicemail({
    userAgent,
    report: summary => emit('voicemail', summary)
  });
  events.on('lost', voicemail.forget);
  events.on('registered', voicemail.subscribe);

  const replaceSocket = () => {
    const triesByItself = isRegistered() && transport.isConnected();
    isNetworkNew = true;
    transport.abandon();
    if (!triesByItself) registration.tryNow();
  };

  registration.tryNow();

  return {
    userAgent,
    on: events.on,
    isRegistered,
    isConnected: () => transport.isConnected(),

    /** A call has begun, so silence must be noticed sooner. */
    quicken: () => transport.isConnected() && heartbeat.noteTraffic(),

    /** A call's audio has stopped, so the socket has most likely stopped too. */
    suspect: () => {
      if (!transport.isConnected()) return;
      heartbeat.probeWithin(Math.min(CONNECT_LIMIT_MS, hastyLimitMs()));
    },

    check: ({ hasNetworkChanged } = {}) => {
      const state = registration.state();
      if (state === 'failed') return registration.catchUp();
      // A socket that slept past its registration is seldom alive.
      if (hasNetworkChanged || registration.hasLapsed()) return replaceSocket();
      if (state === 'offline') return registration.tryNow();
      registration.catchUp();
      if (transport.isConnected()) heartbeat.probe();
    },

    wake: ({ keepsSocket }) => {
      // The waiting call would be sent to the socket that is registering now.
      const isRegistering = registration.state() === 'connecting';
      if (!transport.isConnected()) replaceSocket();
      else if (keepsSocket) registration.refresh();
      else if (!isRegistering) replaceSocket();
    },

    close: async () => {
      const wasRegistered = isRegistered();
      isClosing = true;
      registration.stop();
      if (wasRegistered) await registrar.unregister();
      heartbeat.stop();
      await userAgent.stop();
    }
  };
};
