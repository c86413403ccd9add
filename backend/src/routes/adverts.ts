import { Router } from 'express';

import { draftAdvertRules } from '../../../domain/advertRules';
import { JOB_SORTS } from '../../../domain/api/adverts';
import { areaCode } from '../../../domain/areas';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { limits } from '../../../domain/limits';
import {
  allOptional,
  flag,
  nullable,
  objectOf,
  oneOf,
  optional,
  repeatable,
  text,
} from '../../../domain/rules';
import { ADVERT_STATES } from '../../../domain/statuses';
import { startTime, weekDay } from '../../../domain/weekRules';
import type { Context } from '../context';
import { cursorPart, pageRules } from '../db/paging';
import { caller, claimsOf } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { createAdvert, deleteDraft, editAdvert } from '../services/adverts';
import { listOwnAdverts, readAdvert } from '../services/advertViews';
import { prepareJobSearch } from '../services/jobSearch';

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
  clientId: nullable(text(limits.shortText)),
  state: (input: unknown) => oneOf(['draft', 'live'])(input ?? 'draft'),
};
const advertEditRules = allOptional({ ...draftAdvertRules, state: oneOf(ADVERT_STATES) });
const ownListRules = {
  ...pageRules(cursorPart.number, cursorPart.instant, cursorPart.id),
  state: optional(repeatable(oneOf(ADVERT_STATES))),
  sort: optional(oneOf(['state'] as const)),
};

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
