import { createHmac } from 'node:crypto';

import type { Store } from 'express-rate-limit';

import type { Context } from '../context';

const increment = {
  name: 'count_guess',
  text: `insert into wrong_guesses as stored values ($1, 1, now() + make_interval(mins => $2))
    on conflict (key) do update set
      hits = case when stored.expires_at > now() then stored.hits + 1 else 1 end,
      expires_at = case when stored.expires_at > now() then stored.expires_at else excluded.expires_at end
    returning hits as "totalHits", expires_at as "resetTime"`,
};
const decrement = {
  name: 'uncount_guess',
  text: 'update wrong_guesses set hits = greatest(hits - 1, 0) where key = $1',
};
const reset = { name: 'forget_guesses', text: 'delete from wrong_guesses where key = $1' };

/** A rate limit's counts in the database, so that neither a second process nor a restart gives more tries. */
export function guessCounts({ runPrepared, signingKey, log }: Context, minutes: number): Store {
  // A key holds an address, and whatever was typed as the email.
  const hidden = (key: string) => createHmac('sha256', signingKey).update(`guess:${key}`).digest('base64url');
  return {
    async increment(key) {
      const [count] = await runPrepared<{ totalHits: number; resetTime: Date }>(increment, [
        hidden(key),
        minutes,
      ]);
      return count!;
    },
    async decrement(key) {
      await runPrepared(decrement, [hidden(key)]).catch((err) => log.warn({ err }, 'a try stays counted'));
    },
    resetKey: async (key) => void (await runPrepared(reset, [hidden(key)])),
  };
}
