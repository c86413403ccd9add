import type { Request, Response } from 'express';

import { Problem } from '../../../domain/problem';
import { markup } from './html';
import { inputField, problemNote, sendPage, wordsFor } from './layout';

export const wantsToRegister = (req: Request) => req.query.prompt === 'create';

/** The form posts to its own address, which carries the app's request along. */
export function sendSignInPage(req: Request, res: Response, problem?: Problem) {
  const words = wordsFor(req);
  const note = (field?: string) => problemNote(problem, field, words.language);
  const registering = wantsToRegister(req);
  const title = registering ? words.register : words.signIn;
  const otherPage = new URLSearchParams(req.originalUrl.replace(/^[^?]*/, ''));
  otherPage.set('prompt', registering ? 'login' : 'create');
  const value = typeof req.body?.email === 'string' ? req.body.email : '';
  const autocomplete = registering ? 'new-password' : 'current-password';
  const form = markup`<form method="post" novalidate>
    ${inputField({ name: 'email', label: words.email, autocomplete: 'username', value }, note('email'))}
    ${inputField({ name: 'password', label: words.password, autocomplete }, note('password'))}
    ${note()}<button>${title}</button></form>
    <a href="?${otherPage.toString()}">${registering ? words.toSignIn : words.toRegister}</a>`;
  sendPage(res, title, form, problem);
}

export function sendBadRequestPage(req: Request, res: Response) {
  const words = wordsFor(req);
  sendPage(res, words.badRequest, markup`<p>${words.badRequestHelp}</p>`, new Problem('invalid'));
}

export function sendResetPage(req: Request, res: Response, problem?: Problem) {
  const words = wordsFor(req);
  const note = (field?: string) => problemNote(problem, field, words.language);
  const form = markup`<form method="post" novalidate>
    ${inputField({ name: 'password', label: words.newPassword, autocomplete: 'new-password' }, note('password'))}
    ${note()}<button>${words.savePassword}</button></form>`;
  sendPage(res, words.choosePassword, form, problem);
}

export function sendResetDonePage(req: Request, res: Response) {
  const words = wordsFor(req);
  sendPage(res, words.passwordSaved, markup`<p>${words.passwordSavedHelp}</p>`);
}
