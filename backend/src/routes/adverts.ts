import { Router } from 'express';

import { draftAdvertRules } from '../../../domain/advertRules';
import { JOB_SORTS } from '../../../domain/api/adverts';
import { areaCode } from '../../../domain/areas';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { allOptional, flag, objectOf, oneOf, optional, type Rule } from '../../../domain/rules';
import { ADVERT_STATES } from '../../../domain/statuses';
import { startTime, weekDay } from '../../../domain/weekRules';
import type { Context } from '../context';
import { cursorPart, pageRules, timePageRules } from '../db/paging';
import { caller, claimsOf } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { createAdvert, deleteDraft, editAdvert } from '../services/adverts';
import { listOwnAdverts, readAdvert } from '../services/advertViews';
import { prepareJobSearch } from '../services/jobSearch';

/** A query parameter given once or several times. Repeated values count once. */
const repeatable =
  <T>(rule: Rule<T>): Rule<T[]> =>
  (input) => [...new Set([input].flat().map(rule))];

const jobRequest = objectOf({
  ...allOptional({
    day: repeatable(weekDay),
    neighbourhood: repeatable(areaCode),
    type: repeatable(oneOf(JOB_TYPES)),
    startFrom: startTime,
    startTo: (input) => (input === '24:00' ? '23:59' : startTime(input)),
    fitsMe: flag,
    sort: oneOf(JOB_SORTS),
  }),
  ...pageRules(oneOf(JOB_SORTS), cursorPart.number, cursorPart.number, cursorPart.id),
});

const newAdvertRules = {
  ...draftAdvertRules,
  state: (input: unknown) => oneOf(['draft', 'live'])(input ?? 'draft'),
};
const advertEditRules = allOptional({ ...draftAdvertRules, state: oneOf(ADVERT_STATES) });
const ownListRules = { ...timePageRules, state: optional(repeatable(oneOf(ADVERT_STATES))) };

export function advertSearchRoutes(context: Context) {
  const searchJobs = prepareJobSearch(context);
  // The busiest route runs its rules directly, without a validation chain for each field.
  return Router().get('/adverts', async (req, res) => {
    res.json(await searchJobs(claimsOf(req), jobRequest(req.query)));
  });
}

export function advertRoutes(context: Context) {
  const router = Router();

  router.get('/me/adverts', async (req, res) => {
    const { userId } = caller(req, 'business');
    res.json(await listOwnAdverts(context, userId, await validate(req.query, ownListRules)));
  });

  router.post('/adverts', async (req, res) => {
    const { userId } = caller(req, 'business');
    res.status(201).json(await createAdvert(context, userId, await validate(req.body, newAdvertRules)));
  });

  router.get('/adverts/:id', async (req, res) => {
    res.json(await readAdvert(context, caller(req).userId, idParam(req)));
  });

  router.patch('/adverts/:id', async (req, res) => {
    const { userId } = caller(req, 'business');
    res.json(await editAdvert(context, userId, idParam(req), await validate(req.body, advertEditRules)));
  });

  router.delete('/adverts/:id', async (req, res) => {
    await deleteDraft(context, caller(req, 'business').userId, idParam(req));
    res.status(204).end();
  });

  return router;
}
