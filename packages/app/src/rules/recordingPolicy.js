const MEGABYTE = 1024 * 1024;

export const BYTES_TO_START = 50 * MEGABYTE;

/** Recording stops here, while the call's History row can still be stored. */
export const BYTES_TO_GO_ON = 5 * MEGABYTE;

export const canRecord = call => call.state === 'active';

/** A recording pauses whichever side holds the call. */
export const isAudible = call => canRecord(call) && !call.heldByRemote;
