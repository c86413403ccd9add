import type { Request, Response } from 'express';

import { colors } from '../../../constants/palette';
import { type Problem, problemStatus } from '../../../domain/problem';
import { pages as ca } from '../../../locales/ca/pages';
import { pages as en } from '../../../locales/en/pages';
import { pages as es } from '../../../locales/es/pages';
import { type Language, LANGUAGES } from '../../../locales/languages';
import { problemText } from '../../../locales/problemText';
import { type Markup, markup } from './html';

/** The app names its language in `ui_locales`; without that, the browser's own counts. */
export function wordsFor(req: Request) {
  const asked = LANGUAGES.find((language) => language === req.query.ui_locales);
  const language = asked ?? ((req.acceptsLanguages(...LANGUAGES) || 'en') as Language);
  return { language, ...{ en, es, ca }[language] };
}

const style = markup`
  * { box-sizing: border-box; }
  body { margin: 0; background: ${colors.page}; color: ${colors.ink}; font: 16px/1.4 system-ui, sans-serif; }
  header { background: ${colors.forest}; color: ${colors.onDark}; padding: 20px; font-weight: 800; text-align: center; }
  main { max-width: 420px; margin: 0 auto; padding: 32px 24px; }
  h1 { margin: 0 0 24px; font-size: 28px; font-weight: 900; letter-spacing: -0.5px; }
  label { display: block; margin: 16px 0 6px; color: ${colors.secondary}; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 50px; padding: 0 16px; border-radius: 12px; font: inherit; }
  input { border: 1px solid ${colors.inputOutline}; background: ${colors.field}; color: inherit; }
  button { margin-top: 24px; border: 0; background: ${colors.brand}; color: ${colors.onDark}; font-weight: 700; }
  button:active { background: ${colors.forest}; }
  a { display: block; margin-top: 12px; padding: 12px; color: ${colors.brand}; font-weight: 600; text-align: center; }
  [role='alert'] { margin: 8px 0 0; color: ${colors.error}; font-size: 14px; }`;

export function problemNote(problem: Problem | undefined, field: string | undefined, language: Language) {
  if (!problem || problem.field !== field) return undefined;
  return markup`<p role="alert" id="problem">${problemText(problem, language)}</p>`;
}

type Field = { name: 'email' | 'password'; label: string; autocomplete: string; value?: string };

export function inputField({ name, label, autocomplete, value }: Field, note?: Markup) {
  return markup`<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" type="${name}" autocomplete="${autocomplete}" value="${value}"
      ${note && markup`aria-invalid="true" aria-describedby="problem"`}>${note}`;
}

export function sendPage(res: Response, title: string, content: Markup, problem?: Problem) {
  const page = markup`<!doctype html>
<html lang="${wordsFor(res.req).language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Student Part Time Job</title>
<style>${style}</style>
</head>
<body><header>Student Part Time Job</header><main><h1>${title}</h1>${content}</main></body>
</html>`;
  res
    .status(problem ? problemStatus[problem.code] : 200)
    // No `form-action`: browsers would apply it to the redirect back to the app.
    .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
    .send(page.source);
}
