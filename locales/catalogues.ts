import * as ca from './ca';
import * as en from './en';
import * as es from './es';

/** The app's words. The Spanish and Catalan are model-written. */
export const catalogues = { en: { ...en }, es: { ...es }, ca: { ...ca } };

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | { one: string; other: string } ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

export type TextKey = Paths<typeof en>;
