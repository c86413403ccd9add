// Runs every check, or the named ones: `npm test -- lint types`.
import fs from 'node:fs';
import path from 'node:path';

import { findChromium } from '../tests/support/chromium.mjs';
import { findPostgres, startPostgres } from '../tests/support/postgres.mjs';
import { root, run, runTool } from './run.mjs';

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    fs
      .readdirSync(path.join(root, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.ts'))
      .map((name) => path.join(folder, name)),
  );

const nodeTests = (files, env) => runTool('tsx', ['--test', '--test-reporter=spec', ...files], env);

const steps = {
  lint: () => runTool('eslint', ['.', '--max-warnings=0']),
  async types() {
    await runTool('expo', ['customize', 'tsconfig.json']); // Writes the typed routes.
    for (const project of ['.', 'backend', 'console']) await runTool('tsc', ['--noEmit', '-p', project]);
  },
  build: () => run(process.execPath, ['scripts/build.mjs']),
  domain: () => nodeTests(testsIn('domain', 'locales')),
  embedded: () =>
    nodeTests(
      testsIn('backend').filter((file) => !file.includes('.pg.')),
      { TEST_DATABASE_URL: '' },
    ),
  async postgres() {
    const postgres = await startPostgres();
    await nodeTests(
      testsIn('backend').filter((file) => !file.includes('.embedded.')),
      { TEST_DATABASE_URL: postgres.url },
    ).finally(postgres.remove);
  },
  components: () => runTool('jest', []),
  // Hermes ships no compiler for Linux on Arm.
  exports: () =>
    runTool('expo', [
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--output-dir',
      '.cache/native',
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ]),
  async install() {
    await steps.build();
    await nodeTests(['tests/install.test.ts']);
  },
  async flows() {
    await steps.build();
    await runTool('playwright', ['test']);
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
try {
  const unknown = chosen.find((name) => !(name in steps));
  if (unknown)
    throw new Error(`No check is called "${unknown}". Choose from: ${Object.keys(steps).join(', ')}.`);
  if (chosen.includes('flows')) findChromium();
  if (chosen.includes('postgres')) findPostgres();
  for (const name of chosen) {
    console.log(`\n▶ ${name}`);
    await steps[name]();
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
