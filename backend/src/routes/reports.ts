import { Router } from 'express';

import { reportRules } from '../../../domain/hiringRules';
import { nullable } from '../../../domain/rules';
import type { Context } from '../context';
import { recordId } from '../db/ids';
import { caller } from '../middleware/authenticate';
import { validate } from '../middleware/validate';
import { fileReport } from '../services/reports';

const newReportRules = {
  ...reportRules,
  targetUserId: recordId,
  advertId: nullable(recordId),
  threadId: nullable(recordId),
};

export function reportRoutes(context: Context) {
  return Router().post('/reports', async (req, res) => {
    const { userId } = caller(req, 'student', 'business');
    res.status(201).json(await fileReport(context, userId, await validate(req.body, newReportRules)));
  });
}
