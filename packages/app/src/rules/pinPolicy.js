import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const WRONG_PINS_TO_WAIT = 5;
export const WRONG_PINS_TO_WIPE = 10;
export const PIN_WAIT_MS = 30_000;
export const LOCK_AFTER_MS = 60_000;

// What an old phone does in a third of a second. Six digits fall to any hash,
// so the secure store and the count of tries are the real guard.
const ROUNDS = 5000;
const CLOCK_DRIFT_MS = 2000;

/** The hash names its salt and rounds, so that a release can raise them. */
export const hashPin = async (pin, salt, rounds = ROUNDS) => {
  const key = await pbkdf2Async(sha256, pin, salt, { c: rounds });
  return ['pbkdf2-sha256', rounds, salt, bytesToHex(key)].join('$');
};

export const isRightPin = async (pin, pinHash) => {
  const [, rounds, salt] = pinHash.split('$');
  return (await hashPin(pin, salt, Number(rounds))) === pinHash;
};

export const readClocks = () => ({
  wall: Date.now(),
  steady: performance.now()
});

/**
 * The wall clock can be set, and the steady one stops while a phone sleeps. So
 * either may lock, and so does a wall clock that has been turned back.
 */
export const wasAwayTooLong = (left, returned) => {
  const wall = returned.wall - left.wall;
  const steady = returned.steady - left.steady;
  return (
    Math.max(wall, steady) >= LOCK_AFTER_MS || wall < steady - CLOCK_DRIFT_MS
  );
};

export const waitLeftMs = lockUntil =>
  Math.max(0, Math.min(PIN_WAIT_MS, Date.parse(lockUntil) - Date.now()));
