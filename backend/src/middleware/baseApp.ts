import { parse } from 'node:querystring';

import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import type { Config } from '../config';

/** Express with what every request goes through, and no routes. */
export function createBaseApp(config: Config) {
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  // axios sends lists as `day[]=1`.
  app.set('query parser', (query: string | null) => parse((query ?? '').replace(/(\[\]|%5B%5D)=/gi, '=')));
  app.use(
    helmet({
      // The sign-in window has to reach the app that opened it.
      crossOriginOpenerPolicy: false,
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
    }),
    cors({ origin: config.corsOrigins, exposedHeaders: ['Retry-After'], maxAge: 600 }),
    (_req, res, next) => {
      res.setHeader('Cache-Control', 'no-store');
      next();
    },
  );
  return app;
}

export const jsonBody = express.json({ limit: '100kb' });
