import { Router } from 'express';

import { appointmentRules } from '../../../domain/hiringRules';
import { limits } from '../../../domain/limits';
import { oneOf, optional, repeatable, type Rule, text } from '../../../domain/rules';
import { ROLES, STATUSES } from '../../../domain/statuses';
import type { Context } from '../context';
import { recordId } from '../db/ids';
import { cursorPart, pageRules } from '../db/paging';
import { caller } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { moveApplication, reschedule } from '../services/applicationMoves';
import { listApplications, readApplication } from '../services/applicationViews';
import { applyToAdvert } from '../services/applying';

/** Checked by the service, once the refusals that rank higher are ruled out. */
const checkedLater: Rule<unknown> = (input) => input;

const applyRules = {
  advertId: text(limits.shortText),
  questions: checkedLater,
  answers: checkedLater,
};
const listRules = {
  ...pageRules(cursorPart.number, cursorPart.number),
  advertId: optional(recordId),
  status: optional(repeatable(oneOf(STATUSES))),
  sort: optional(oneOf(['status'] as const)),
};

export function applicationRoutes(context: Context) {
  return Router()
    .post('/applications', async (req, res) => {
      const { userId } = caller(req, 'student');
      res.status(201).json(await applyToAdvert(context, userId, await validate(req.body, applyRules)));
    })
    .get('/applications', async (req, res) => {
      const viewer = caller(req, ...ROLES);
      res.json(await listApplications(context, viewer, await validate(req.query, listRules)));
    })
    .get('/applications/:id', async (req, res) => {
      res.json(await readApplication(context, caller(req, ...ROLES), idParam(req)));
    })
    .post('/applications/:id/status', async (req, res) => {
      const mover = caller(req, ...ROLES);
      const move = await validate(req.body, { status: oneOf(STATUSES), appointment: checkedLater });
      res.json(await moveApplication(context, mover, idParam(req), move));
    })
    .put('/applications/:id/appointment', async (req, res) => {
      const owner = caller(req, 'business');
      res.json(await reschedule(context, owner, idParam(req), await validate(req.body, appointmentRules)));
    });
}
