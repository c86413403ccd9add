import express, {
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
  Router,
} from 'express';

import { newPassword, signInRules, signUpRules } from '../../../domain/accountRules';
import type { Context } from '../context';
import { toProblem } from '../middleware/errors';
import { validate } from '../middleware/validate';
import {
  sendBadRequestPage,
  sendResetDonePage,
  sendResetPage,
  sendSignInPage,
  wantsToRegister,
} from '../pages/accountPages';
import { addAccount, withCredentials } from '../services/accounts';
import { issueCode, redeemResetCode } from '../services/oneTimeCodes';

const formBody = express.urlencoded({ limit: '10kb' });

/** The redirect flow's sign-in page, and the page behind a password reset link. */
export function authPageRoutes(context: Context, guards: Record<'signUp' | 'signIn', RequestHandler>) {
  const { config, log } = context;
  const router = Router();

  /** Goes on only with an S256 challenge and a listed address to return to. */
  const checkRequest: RequestHandler = (req, res, next) => {
    const { redirect_uri, code_challenge, code_challenge_method, response_type = 'code' } = req.query;
    const ownApp = `${config.publicUrl ?? `${req.protocol}://${req.host}`}/app/auth`;
    const isListed = [ownApp, ...config.authRedirects].some((address) => address === redirect_uri);
    const hasChallenge = code_challenge_method === 'S256' && /^[\w-]{43}$/.test(String(code_challenge));
    if (isListed && hasChallenge && response_type === 'code') next();
    else sendBadRequestPage(req, res);
  };

  const showProblem =
    (sendForm: typeof sendSignInPage): ErrorRequestHandler =>
    (error, req, res, _next) =>
      sendForm(req, res, toProblem(error, log));

  const limit: RequestHandler = (req, res, next) =>
    (wantsToRegister(req) ? guards.signUp : guards.signIn)(req, res, next);

  async function returnToApp(req: Request, res: Response) {
    const { redirect_uri, code_challenge, state } = req.query;
    const codeFor = (within: Context, user: { id: string }) =>
      issueCode(within, 'sign_in', user.id, String(code_challenge));
    const code = wantsToRegister(req)
      ? await codeFor(context, await addAccount(context, await validate(req.body, signUpRules)))
      : await withCredentials(context, await validate(req.body, signInRules), codeFor);
    const target = new URL(String(redirect_uri));
    target.searchParams.set('code', code);
    if (typeof state === 'string') target.searchParams.set('state', state);
    res.redirect(303, target.href);
  }

  async function savePassword(req: Request, res: Response) {
    const { password } = await validate(req.body, { password: newPassword });
    await redeemResetCode(context, String(req.query.code), password);
    sendResetDonePage(req, res);
  }

  router.get('/auth/authorize', checkRequest, (req, res) => sendSignInPage(req, res));
  router.post('/auth/authorize', checkRequest, formBody, limit, returnToApp, showProblem(sendSignInPage));
  router.get('/auth/reset', (req, res) => sendResetPage(req, res));
  router.post('/auth/reset', formBody, savePassword, showProblem(sendResetPage));
  return router;
}
