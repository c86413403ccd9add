import { Router } from 'express';

import { businessRules, passwordChangeRules, studentRules } from '../../../domain/accountRules';
import type { Me } from '../../../domain/api/accounts';
import { allOptional, nullable, oneOf, text } from '../../../domain/rules';
import { ROLES } from '../../../domain/statuses';
import type { Context } from '../context';
import { caller } from '../middleware/authenticate';
import { wrongPasswordLimit } from '../middleware/rateLimits';
import { validate } from '../middleware/validate';
import { changePassword, chooseRole, storePushToken } from '../services/accounts';
import { findOwnBusiness, saveBusiness } from '../services/businesses';
import type { Account } from '../services/sessions';
import { findStudent, saveStudent } from '../services/students';

const PUSH_TOKEN_LENGTH = 500;

export function meRoutes(context: Context) {
  const router = Router();

  const describe = async ({ userId, email, role }: Account): Promise<Me> => ({
    user: { id: userId, email, role },
    student: role === 'student' ? await findStudent(context, userId) : null,
    business: role === 'business' ? await findOwnBusiness(context, userId) : null,
  });

  router.get('/me', async (req, res) => {
    res.json(await describe(caller(req)));
  });

  router.post('/me/role', async (req, res) => {
    const account = caller(req);
    const { role } = await validate(req.body, { role: oneOf(ROLES) });
    await chooseRole(context, account.userId, role);
    res.json(await describe({ ...account, role }));
  });

  for (const [method, student, business] of [
    ['put', studentRules, businessRules],
    ['patch', allOptional(studentRules), allOptional(businessRules)],
  ] as const) {
    router[method]('/me/student', async (req, res) => {
      const { userId } = caller(req, 'student');
      res.json(await saveStudent(context, userId, await validate(req.body, student)));
    });
    router[method]('/me/business', async (req, res) => {
      const { userId } = caller(req, 'business');
      res.json(await saveBusiness(context, userId, await validate(req.body, business)));
    });
  }

  router.put('/me/password', wrongPasswordLimit(context), async (req, res) => {
    res.json(await changePassword(context, caller(req), await validate(req.body, passwordChangeRules)));
  });

  router.put('/me/push-token', async (req, res) => {
    const { pushToken } = await validate(req.body, { pushToken: nullable(text(PUSH_TOKEN_LENGTH)) });
    await storePushToken(context, caller(req).userId, pushToken);
    res.json({ pushToken });
  });

  return router;
}
