import { Router } from 'express';

import { signInRules, signUpRules } from '../../../domain/accountRules';
import type { ServiceFacts } from '../../../domain/api/accounts';
import { limits } from '../../../domain/limits';
import { text } from '../../../domain/rules';
import type { Context } from '../context';
import { jsonBody } from '../middleware/baseApp';
import { anonymousLimit, failedSignInLimit, signUpLimit } from '../middleware/rateLimits';
import { validate } from '../middleware/validate';
import { eraseAccountByCredentials } from '../services/accountDeletion';
import { addAccount, withCredentials } from '../services/accounts';
import { redeemSignInCode } from '../services/oneTimeCodes';
import { endSession, refreshSession, startSession } from '../services/sessions';
import { authPageRoutes } from './authPages';

const secret = text(limits.shortText);

export function authRoutes(context: Context) {
  const { config } = context;
  const router = Router();
  // The browser's pages share these counts with the app's own forms.
  const guards = { signUp: signUpLimit(config), signIn: failedSignInLimit(context) };
  router.use('/auth', anonymousLimit(config), jsonBody);

  router.get('/auth/about', (_req, res) => {
    const { operatorContact, referencePayPerHour, documentRetentionDays } = config;
    res.json({ operatorContact, referencePayPerHour, documentRetentionDays } satisfies ServiceFacts);
  });

  router.post('/auth/register', guards.signUp, async (req, res) => {
    const user = await addAccount(context, await validate(req.body, signUpRules));
    res.status(201).json(await startSession(context, user));
  });

  async function signIn(body?: { code?: unknown }) {
    if (body?.code === undefined) {
      return withCredentials(context, await validate(body, signInRules), startSession);
    }
    const { code, codeVerifier } = await validate(body, { code: secret, codeVerifier: secret });
    return startSession(context, await redeemSignInCode(context, code, codeVerifier));
  }

  router.post('/auth/login', guards.signIn, async (req, res) => {
    res.json(await signIn(req.body));
  });

  router.post('/auth/refresh', async (req, res) => {
    const { refreshToken } = await validate(req.body, { refreshToken: secret });
    res.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/logout', async (req, res) => {
    const { refreshToken } = await validate(req.body, { refreshToken: secret });
    await endSession(context, refreshToken);
    res.sendStatus(204);
  });

  router.post('/auth/delete-account', guards.signIn, async (req, res) => {
    await eraseAccountByCredentials(context, await validate(req.body, signInRules));
    res.sendStatus(204);
  });

  return router.use(authPageRoutes(context, guards));
}
