import type { Request } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';

import { Problem } from '../../../domain/problem';
import { cleanText } from '../../../domain/rules';
import type { Config } from '../config';
import type { Context } from '../context';
import { guessCounts } from '../db/guessCounts';
import { claimsOf } from './authenticate';

const limiter = (config: Config, limit: number, minutes: number, options: Partial<Options>) =>
  rateLimit({
    limit: Math.ceil(limit * config.rateLimitFactor),
    windowMs: minutes * 60_000,
    legacyHeaders: false,
    validate: false,
    handler(req, res, next) {
      const { resetTime } = (req as Request & { rateLimit: { resetTime: Date } }).rateLimit;
      res.set('Retry-After', String(Math.max(1, Math.ceil((resetTime.getTime() - Date.now()) / 1000))));
      next(new Problem('rate_limited'));
    },
    ...options,
  });

const byUser = (req: Request) => claimsOf(req).userId;
const byAddress = (req: Request) => ipKeyGenerator(req.ip ?? '');

function byAddressAndEmail(req: Request) {
  const email: unknown = req.body?.email;
  return `${byAddress(req)} ${typeof email === 'string' ? cleanText(email).toLowerCase().slice(0, 254) : ''}`;
}

export const requestLimit = (config: Config) => limiter(config, 600, 1, { keyGenerator: byUser });
export const uploadLimit = (config: Config) => limiter(config, 60, 60, { keyGenerator: byUser });

// A whole campus shares one address, so limits by address are generous.
export const signUpLimit = (config: Config) => limiter(config, 300, 60, { keyGenerator: byAddress });
export const anonymousLimit = (config: Config) => limiter(config, 3000, 1, { keyGenerator: byAddress });

const guessLimit = (context: Context, options: Partial<Options>) =>
  limiter(context.config, 10, 15, {
    store: guessCounts(context, 15),
    skipSuccessfulRequests: true,
    ...options,
  });

export const failedSignInLimit = (context: Context) =>
  guessLimit(context, {
    keyGenerator: byAddressAndEmail,
    skip: (req) => req.body?.email === undefined,
    requestWasSuccessful: (_req, res) => res.statusCode !== 401,
  });

/** For signed-in calls that ask for the password again, so that a borrowed phone can't guess it. */
export const wrongPasswordLimit = (context: Context) =>
  guessLimit(context, {
    keyGenerator: byUser,
    requestWasSuccessful: (_req, res) => res.locals.problemCode !== 'wrong_password',
  });
