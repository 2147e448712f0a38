import { Refusal } from '@jarang/shared/errors.js';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { throttles } from './tables.js';

/** A counter that all server processes share. */
export const createCounter = (db, keyPrefix, { points, minutes }) =>
  new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(throttles),
    tableCreated: true,
    keyPrefix,
    points,
    duration: minutes * 60
  });

export const tooManyTries = ({ msBeforeNext }) =>
  new Refusal('too_many_tries', 'Too many tries. Wait a few minutes.', {
    status: 429,
    retryAfter: Math.ceil(msBeforeNext / 1000)
  });

/**
 * Makes `guard({ who, ip }, isRight)`, which gives `isRight()` unless there were
 * too many wrong guesses. They count against an account, never an address
 * alone, which a whole office may share.
 */
export const createGuessGuard = (db, name) => {
  const here = createCounter(db, `${name}-here`, { points: 8, minutes: 5 });
  const anywhere = createCounter(db, name, { points: 40, minutes: 15 });
  const lastGuesses = new Map();

  const judge = async ({ who, ip }, isRight) => {
    const counts = [
      [here, `${who} ${ip}`],
      [anywhere, who]
    ];
    for (const [counter, key] of counts) {
      const used = await counter.get(key);
      if (used?.remainingPoints === 0) throw tooManyTries(used);
    }
    if (await isRight()) return true;
    await Promise.all(counts.map(([counter, key]) => counter.penalty(key)));
    return false;
  };

  // One at a time for an account, or a burst would pass before it is counted.
  return (guesser, isRight) => {
    const run = () => judge(guesser, isRight);
    const guess = lastGuesses.get(guesser.who)?.then(run, run) ?? run();
    lastGuesses.set(guesser.who, guess);
    return guess.finally(() => {
      if (lastGuesses.get(guesser.who) === guess)
        lastGuesses.delete(guesser.who);
    });
  };
};
