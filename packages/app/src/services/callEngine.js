/**
 * The call engine interface. An entry point hands an engine in.
 *
 * register(details)   Registers and stays registered. `details` are the login
 *                     reply's `sip`, with `displayName` and `deviceId`.
 * unregister()        Ends every call and leaves the PBX.
 * checkConnection()   The network may have changed: test it, or retry now.
 * call(number)        Gives the call's id, or throws a Refusal.
 * answer(id), mute(id, muted)
 * hangup(id)          Cancels, declines or ends.
 * on(event, listener) Gives the function that unsubscribes.
 *
 * Events carry plain data. A call is as `describeNewCall` gives it, and its id
 * is its SIP Call-ID.
 *
 * registration        { state, reason }
 * incoming            A call that has started to ring here.
 * callState           A call that changed. The last has the state `ended`.
 */
const METHODS = [
  'register',
  'unregister',
  'checkConnection',
  'call',
  'answer',
  'mute',
  'hangup',
  'on'
];

export const checkCallEngine = engine => {
  const missing = METHODS.filter(name => typeof engine[name] !== 'function');
  if (missing.length > 0) {
    throw new Error(`The call engine lacks ${missing.join(', ')}`);
  }
};
