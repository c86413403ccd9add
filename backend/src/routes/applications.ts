import { Router } from 'express';

import { appointmentRules } from '../../../domain/hiringRules';
import { limits } from '../../../domain/limits';
import { listOf, oneOf, optional, type Rule, text } from '../../../domain/rules';
import { ROLES, type Status, STATUSES } from '../../../domain/statuses';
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

const statuses: Rule<Status[]> = (input) => [input ?? []].flat().map(oneOf(STATUSES));

const applyRules = {
  advertId: text(limits.shortText),
  questions: optional(listOf(text(limits.shortText), limits.questions)),
  answers: checkedLater,
};
const listRules = { ...pageRules(cursorPart.number), advertId: optional(recordId), status: statuses };

export function applicationRoutes(context: Context) {
  return Router()
    .post('/applications', async (req, res) => {
      const { userId } = caller(req, 'student');
      res.status(201).json(await applyToAdvert(context, userId, await validate(req.body, applyRules)));
    })
    .get('/applications', async (req, res) => {
      const viewer = caller(req, ...ROLES);
      const query = await validate({ status: req.query['status[]'], ...req.query }, listRules);
      res.json(await listApplications(context, viewer, query));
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
