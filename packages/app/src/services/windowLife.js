import { createEmitter } from '@jarang/shared/emitter.js';

const events = createEmitter();

/**
 * On Android the app runs on when the user swipes its window away, and later
 * gets a new one. Tells of each as `opened` and `closed`.
 */
export const windowLife = {
  on: events.on,
  /** The root component's effect. */
  track: () => {
    events.emit('opened');
    return () => events.emit('closed');
  }
};
