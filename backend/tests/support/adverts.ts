import { ok } from './client';

export const weekly = (day, start, end) => ({ day, start, end });

export const advertBody = (fields = {}) => ({
  title: 'Barista',
  type: 'cafe',
  description: 'Make coffee.',
  payPerHour: 10,
  neighbourhood: 'n31',
  shifts: [weekly(5, '10:00', '14:00')],
  questions: [],
  ...fields,
});

export const liveAdvert = (fields = {}) => advertBody({ state: 'live', ...fields });

export const publish = (business, fields = {}) => ok(business.post('/adverts', liveAdvert(fields)));
