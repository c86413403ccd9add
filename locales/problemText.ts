import type { ProblemCode, ProblemParams } from '../domain/problem';
import { errors as ca } from './ca/errors';
import { errors as en } from './en/errors';
import { errors as es } from './es/errors';
import type { Language } from './languages';

const wordings: Record<Language, Record<ProblemCode, string> & Partial<Record<string, string>>> = {
  en,
  es,
  ca,
};

/** The server, the console and the app all word an error from its code here. */
export function problemText(
  { code, params }: { code: ProblemCode; params?: ProblemParams },
  language: Language = 'en',
) {
  const words = wordings[language];
  const wording = words[`${code}_${params?.variant}`] ?? words[code];
  return wording.replace(/%\{(\w+)\}/g, (_, name: string) => String(params?.[name]));
}
