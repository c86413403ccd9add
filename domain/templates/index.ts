import type { JobType } from '../jobTypes';
import { ca } from './ca';
import { en } from './en';
import { es } from './es';

export const TEMPLATE_IDS = [
  'barista',
  'waiter',
  'shop',
  'hostel',
  'event',
  'tutor',
  'babysitter',
  'blank',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export type TemplateText = { name: string; title: string; description: string; questions: string[] };
export type TemplateTexts = Record<TemplateId, TemplateText>;

/** Pay is never pre-filled: the owner must state it. */
export type AdvertTemplate = TemplateText & { id: TemplateId; type: JobType | null };

const types: Record<TemplateId, JobType | null> = {
  barista: 'cafe',
  waiter: 'bar_restaurant',
  shop: 'shop',
  hostel: 'hostel',
  event: 'event',
  tutor: 'tutoring',
  babysitter: 'childcare',
  blank: null,
};

const texts = { en, es, ca };

export const advertTemplates = (language: keyof typeof texts): AdvertTemplate[] =>
  TEMPLATE_IDS.map((id) => ({ id, type: types[id], ...texts[language][id] }));
