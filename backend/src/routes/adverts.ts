import { Router } from 'express';

import { draftAdvertRules } from '../../../domain/advertRules';
import { limits } from '../../../domain/limits';
import { allOptional, nullable, oneOf, optional, repeatable, text } from '../../../domain/rules';
import { ADVERT_STATES } from '../../../domain/statuses';
import type { Context } from '../context';
import { cursorPart, pageRules } from '../db/paging';
import { caller } from '../middleware/authenticate';
import { idParam, validate } from '../middleware/validate';
import { createAdvert, deleteDraft, editAdvert } from '../services/adverts';
import { listOwnAdverts, readAdvert } from '../services/advertViews';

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
