import { Router } from 'express';

import { ROLES } from '../../../domain/statuses';
import type { Context } from '../context';
import { recordId } from '../db/ids';
import { cursorPart, pageRules } from '../db/paging';
import { caller } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { addBlock, liftBlock, listBlocks } from '../services/blocks';

export function blockRoutes(context: Context) {
  return Router()
    .post('/blocks', async (req, res) => {
      const { userId } = caller(req, ...ROLES);
      const { blockedId } = await validate(req.body, { blockedId: recordId });
      res.status(201).json(await addBlock(context, userId, blockedId));
    })
    .get('/blocks', async (req, res) => {
      const { userId } = caller(req, ...ROLES);
      res.json(await listBlocks(context, userId, await validate(req.query, pageRules(cursorPart.number))));
    })
    .delete('/blocks/:blockedId', async (req, res) => {
      await liftBlock(context, caller(req, ...ROLES).userId, idParam(req, 'blockedId'));
      res.status(204).end();
    });
}
