export const PUSH_EVENTS = {
  listen: 'push:listen',
  call: 'push:call',
  settle: 'push:settle'
};

export const PUSHED_CALL_STATES = ['ringing', 'missed', 'answered_elsewhere'];

/** The user part of a device's SIP Contact, by which a gateway names it. */
export const contactNameOf = deviceId =>
  deviceId.replace(/\W/g, '').slice(0, 12);
