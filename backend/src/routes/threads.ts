import { Router } from 'express';

import { flag, optional } from '../../../domain/rules';
import { ROLES } from '../../../domain/statuses';
import type { Context } from '../context';
import { timePageRules } from '../db/paging';
import { caller } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { listMessages, messageSeq } from '../services/messages';
import { listThreads, readThread } from '../services/threads';

const listRules = { ...timePageRules, hidden: optional(flag), closed: optional(flag) };
const historyRules = {
  limit: timePageRules.limit,
  before: optional(messageSeq),
  after: optional(messageSeq),
};

export function threadRoutes(context: Context) {
  return Router()
    .get('/threads', async (req, res) => {
      res.json(await listThreads(context, caller(req, ...ROLES), await validate(req.query, listRules)));
    })
    .get('/threads/:id', async (req, res) => {
      res.json(await readThread(context, caller(req, ...ROLES).userId, idParam(req)));
    })
    .get('/threads/:id/messages', async (req, res) => {
      const { userId } = caller(req, ...ROLES);
      res.json(await listMessages(context, userId, idParam(req), await validate(req.query, historyRules)));
    });
}
