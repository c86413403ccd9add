import { Router } from 'express';

import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';
import { flag, listOf, optional, text } from '../../../domain/rules';
import type { Context } from '../context';
import { isId, recordId } from '../db/ids';
import { timePageRules } from '../db/paging';
import { caller } from '../middleware/authenticate';
import { validate } from '../middleware/validate';
import { countBadges, listNotifications, markNotificationsRead } from '../services/notifications';

const readRules = {
  ids: optional(listOf(text(limits.shortText), limits.pageSize)),
  applicationId: optional(recordId),
};

export function notificationRoutes(context: Context) {
  return Router()
    .get('/notifications', async (req, res) => {
      const query = await validate(req.query, { ...timePageRules, unread: optional(flag) });
      res.json(await listNotifications(context, caller(req).userId, query));
    })
    .post('/notifications/read', async (req, res) => {
      const { ids, applicationId } = await validate(req.body, readRules);
      const which = applicationId ? { applicationId } : ids && { ids: ids.filter(isId) };
      if (!which) throw new Problem('required', 'ids');
      await markNotificationsRead(context, caller(req).userId, which);
      res.status(204).end();
    })
    .get('/me/badges', async (req, res) => {
      res.json(await countBadges(context, caller(req).userId));
    });
}
