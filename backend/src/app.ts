import { Problem } from '../../domain/problem';
import type { Context } from './context';
import { checkAccount, checkToken } from './middleware/authenticate';
import { createBaseApp, jsonBody } from './middleware/baseApp';
import { answerErrors } from './middleware/errors';
import { requestLimit } from './middleware/rateLimits';
import { accountDeletionRoutes } from './routes/accountDeletion';
import { advertRoutes } from './routes/adverts';
import { applicationRoutes } from './routes/applications';
import { authRoutes } from './routes/auth';
import { blockRoutes } from './routes/blocks';
import { fileRoutes } from './routes/files';
import { healthRoutes } from './routes/health';
import { answerJobSearch } from './routes/jobSearch';
import { meRoutes } from './routes/me';
import { notificationRoutes } from './routes/notifications';
import { reportRoutes } from './routes/reports';
import { reviewRoutes } from './routes/review';
import { siteRoutes } from './routes/sites';
import { threadRoutes } from './routes/threads';

export function createApp(context: Context) {
  const { config, log } = context;
  const app = createBaseApp(config);
  const signedIn = [checkToken(context), requestLimit(config)];
  // First, as each router on the way costs a turn of the event loop. It checks the account in its own read.
  app.get('/adverts', signedIn, answerJobSearch(context));

  app.use(healthRoutes(context), authRoutes(context), siteRoutes(config));
  app.use(signedIn, checkAccount(context), jsonBody);
  for (const routes of [
    meRoutes,
    fileRoutes,
    advertRoutes,
    applicationRoutes,
    threadRoutes,
    notificationRoutes,
    blockRoutes,
    accountDeletionRoutes,
    reportRoutes,
    reviewRoutes,
  ]) {
    app.use(routes(context));
  }

  app.use((_req, _res, next) => next(new Problem('not_found')));
  app.use(answerErrors(log));
  return app;
}
