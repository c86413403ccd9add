import type { RequestHandler } from 'express';

import { JOB_SORTS } from '../../../domain/api/adverts';
import { areaCode } from '../../../domain/areas';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { allOptional, flag, objectOf, oneOf, repeatable } from '../../../domain/rules';
import { startTime, weekDay } from '../../../domain/weekRules';
import type { Context } from '../context';
import { cursorPart, pageRules } from '../db/paging';
import { claimsOf } from '../middleware/authenticate';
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

export function answerJobSearch(context: Context): RequestHandler {
  const searchJobs = prepareJobSearch(context);
  // The busiest route runs its rules directly, without a validation chain for each field.
  return async (req, res) => {
    res.type('json').send(await searchJobs(claimsOf(req), jobRequest(req.query)));
  };
}
