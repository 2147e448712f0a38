import { wireCalls } from './calls';
import { wireLine } from './line';
import { wireServerLink } from './serverLink';

/**
 * Each is called as `wire(session, runtime)` and gives the stores that it adds
 * to the session. It may use those that stand before it.
 */
export const FEATURES = [wireCalls, wireLine, wireServerLink];
