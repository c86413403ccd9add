import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import type { Problem } from '@/domain/problem';
import { catalogues, type TextKey } from '@/locales/catalogues';
import { type Language, LANGUAGES } from '@/locales/languages';
import { problemText } from '@/locales/problemText';

import { observable, useObservable } from './observable';

export type { TextKey };

const KEY = 'device:language';
const i18n = new I18n(catalogues);

const asLanguage = (code: string | null) => LANGUAGES.find((language) => language === code);

/** Null follows the phone. */
export const languageOverride = observable<Language | null>(null);

export async function chooseLanguage(language: Language | null) {
  languageOverride.set(language);
  await (language ? AsyncStorage.setItem(KEY, language) : AsyncStorage.removeItem(KEY));
}

export const restoreLanguage = async () =>
  languageOverride.set(asLanguage(await AsyncStorage.getItem(KEY)) ?? null);

function translatorFor(language: Language) {
  const t = (key: TextKey, values?: Record<string, string | number>) =>
    i18n.t(key, { ...values, locale: language });
  return Object.assign(t, {
    language,
    problem: (problem: Pick<Problem, 'code' | 'params'>) => problemText(problem, language),
  });
}

export type Translate = ReturnType<typeof translatorFor>;

const translators = { en: translatorFor('en'), es: translatorFor('es'), ca: translatorFor('ca') };
const phoneLanguage =
  getLocales()
    .map(({ languageCode }) => asLanguage(languageCode))
    .find(Boolean) ?? 'en';

/** For code outside components. */
export const currentT = () => translators[languageOverride.get() ?? phoneLanguage];

export function useT(): Translate {
  return translators[useObservable(languageOverride) ?? phoneLanguage];
}
