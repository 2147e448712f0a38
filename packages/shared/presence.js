export const MAX_FOLLOWED = 200;

/** A user with several devices shows the first of these that any is in. */
export const PRESENCE_STATES = ['on_call', 'dnd', 'available'];
export const OFFLINE = 'offline';

export const PRESENCE_EVENTS = {
  set: 'presence:set',
  follow: 'presence:follow',
  changed: 'presence:changed'
};
