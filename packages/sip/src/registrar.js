import { Refusal } from '@jarang/shared/errors.js';

import { addressOf } from './addresses.js';
import { finalResponse } from './waiting.js';

// Four fifths of this is the 300 s between refreshes.
const WANTED_EXPIRY_S = 375;
const ANSWER_TIMEOUT_MS = 8000;

const refusalOf = response => {
  const challenge =
    response.parseHeader('www-authenticate') ??
    response.parseHeader('proxy-authenticate');
  if (challenge?.algorithm && challenge.algorithm !== 'MD5') {
    return new Refusal('digest_unsupported');
  }
  if ([401, 403, 404, 407].includes(response.statusCode)) {
    return new Refusal('secret_rejected');
  }
  return new Refusal('pbx_unreachable');
};

/**
 * Sends single REGISTERs. sip.js's Registerer is not used because it waits 32 s
 * on a lost request and allows no other meanwhile.
 */
export const createRegistrar = userAgent => {
  const core = userAgent.userAgentCore;
  const { uri } = userAgent.configuration;
  let previous = null;

  const send = async expires => {
    // Giving the socket up fails the request too.
    const timer = setTimeout(
      () => userAgent.transport.abandon(),
      ANSWER_TIMEOUT_MS
    );
    previous = core.makeOutgoingRequestMessage(
      'REGISTER',
      addressOf('', uri.host),
      uri,
      uri,
      previous ? { callId: previous.callId, cseq: previous.cseq + 1 } : {},
      [`Contact: ${userAgent.contact}`, `Expires: ${expires}`]
    );
    const response = await finalResponse(it => core.register(previous, it));
    clearTimeout(timer);
    return response;
  };

  const grantedBy = response => {
    const ours = response
      .getHeaders('contact')
      .map((_, index) => response.parseHeader('contact', index))
      .find(contact => contact?.uri.user === userAgent.contact.uri.user);
    return Number(ours?.getParam('expires') ?? response.getHeader('expires'));
  };

  /** Resolves to the seconds that the PBX granted. */
  const register = async (expires = WANTED_EXPIRY_S) => {
    const response = await send(expires);
    const least = Number(response.getHeader('min-expires'));
    if (response.statusCode === 423 && least > expires) return register(least);
    if (response.statusCode >= 300) throw refusalOf(response);
    return grantedBy(response) || expires;
  };

  return { register, unregister: () => send(0) };
};
