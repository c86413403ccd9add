import { type Request, Router } from 'express';

import { signUpRules } from '../../../domain/accountRules';
import {
  accountSearchRules,
  decisionRules,
  REPORT_STATES,
  resolutionRules,
} from '../../../domain/reviewRules';
import { flag, oneOf, optional } from '../../../domain/rules';
import type { Context } from '../context';
import { cursorPart, pageRules, timePageRules } from '../db/paging';
import { caller } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { changeSuspension, findAccounts } from '../services/review/accounts';
import { listAudit } from '../services/review/auditTrail';
import { listBusinessCases, listStudentCases } from '../services/review/cases';
import { decideBusiness, decideStudent } from '../services/review/decisions';
import { listReports, resolveReport } from '../services/review/reportCases';
import { addReviewer, listReviewers, removeReviewer } from '../services/review/team';

const queueRules = {
  ...timePageRules,
  verification: optional(oneOf(['pending', 'verified', 'rejected'] as const)),
};
const reportQueueRules = { ...timePageRules, state: optional(oneOf(REPORT_STATES)) };

const reviewerId = (req: Request) => caller(req, 'reviewer').userId;

export function reviewRoutes(context: Context) {
  return Router()
    .use('/review', (req, _res, next) => {
      caller(req, 'reviewer');
      next();
    })
    .get('/review/students', async (req, res) => {
      res.json(await listStudentCases(context, await validate(req.query, queueRules)));
    })
    .post('/review/students/:userId', async (req, res) => {
      const decision = await validate(req.body, decisionRules);
      res.json(await decideStudent(context, reviewerId(req), idParam(req, 'userId'), decision));
    })
    .get('/review/businesses', async (req, res) => {
      res.json(await listBusinessCases(context, await validate(req.query, queueRules)));
    })
    .post('/review/businesses/:id', async (req, res) => {
      const decision = await validate(req.body, decisionRules);
      res.json(await decideBusiness(context, reviewerId(req), idParam(req), decision));
    })
    .get('/review/reports', async (req, res) => {
      res.json(await listReports(context, await validate(req.query, reportQueueRules)));
    })
    .post('/review/reports/:id', async (req, res) => {
      const resolution = await validate(req.body, resolutionRules);
      res.json(await resolveReport(context, reviewerId(req), idParam(req), resolution));
    })
    .get('/review/users', async (req, res) => {
      res.json(
        await findAccounts(context, await validate(req.query, { ...accountSearchRules, ...timePageRules })),
      );
    })
    .post('/review/users/:id', async (req, res) => {
      const { suspended } = await validate(req.body, { suspended: flag });
      res.json(await changeSuspension(context, reviewerId(req), idParam(req), suspended));
    })
    .get('/review/reviewers', async (req, res) => {
      res.json(await listReviewers(context, await validate(req.query, timePageRules)));
    })
    .post('/review/reviewers', async (req, res) => {
      res
        .status(201)
        .json(await addReviewer(context, reviewerId(req), await validate(req.body, signUpRules)));
    })
    .delete('/review/reviewers/:id', async (req, res) => {
      await removeReviewer(context, reviewerId(req), idParam(req));
      res.status(204).end();
    })
    .get('/review/audit', async (req, res) => {
      res.json(await listAudit(context, await validate(req.query, pageRules(cursorPart.number))));
    });
}
