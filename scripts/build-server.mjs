// Bundles the server into the one file that the `student-part-time-job` command runs.
import { build } from 'esbuild';
import fs from 'node:fs';
import path from 'node:path';

import { root } from './run.mjs';

const { dependencies } = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));

await build({
  absWorkingDir: root,
  entryPoints: ['backend/src/main.ts'],
  outfile: process.argv[2] ?? 'dist/server/main.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // One small file of stdnum is used, in a CommonJS form that is safest bundled.
  external: Object.keys(dependencies).filter((name) => name !== 'stdnum'),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
