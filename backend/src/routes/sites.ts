import path from 'node:path';

import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

import { Problem } from '../../../domain/problem';
import type { Config } from '../config';

const HASHED_ASSET = /^(_expo\/static|assets)\//;

// No `upgrade-insecure-requests`: the sites must also work over plain http on a home network.
const sitePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
});

function singlePageSite(folder: string) {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(res, file) {
        const hashed = HASHED_ASSET.test(path.relative(folder, file).replaceAll(path.sep, '/'));
        res.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return Router().use(
    sitePolicy,
    files,
    (req, _res, next) => {
      if (path.extname(req.path)) throw new Problem('not_found');
      req.url = '/index.html';
      next();
    },
    files,
    () => {
      throw new Problem('not_found');
    },
  );
}

/** The app's web build and the reviewers' console. */
export function siteRoutes({ webDir, consoleDir }: Config) {
  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app', singlePageSite(webDir))
    .use('/console', singlePageSite(consoleDir));
}
