import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { newStudent, ok, REVIEWER } from '../backend/tests/support';
import { connectDevice } from '../backend/tests/support/hiring';
import { startProcess } from './bench/support';

const root = path.resolve(__dirname, '..');
const NAME = 'student-part-time-job';

const npm = (cwd, ...args) => execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8' });

const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => !name.endsWith('.stamp'))
    .sort();

/** Starting from our lockfile, npm takes the tested versions from its cache, and drops what the package does not ask for. */
function install(folder) {
  const tarball = npm(root, 'pack', '--ignore-scripts', '--pack-destination', folder)
    .trim()
    .split('\n')
    .at(-1);
  const { packages } = JSON.parse(fs.readFileSync(path.join(root, 'package-lock.json'), 'utf8'));
  const locked = Object.entries(packages).filter(([location, { dev }]) => location && !dev);
  const lock = { lockfileVersion: 3, packages: { '': {}, ...Object.fromEntries(locked) } };
  fs.writeFileSync(path.join(folder, 'package.json'), '{}');
  fs.writeFileSync(path.join(folder, 'package-lock.json'), JSON.stringify(lock));
  npm(folder, 'install', `./${tarball}`, '--prefer-offline', '--no-audit', '--no-fund');
}

test('the packed tarball installs a command that serves everything outside the checkout', async (t) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'student-jobs-install-'));
  let server;
  t.after(async () => {
    await server?.stop();
    fs.rmSync(folder, { recursive: true });
  });
  install(folder);
  assert.deepEqual(
    filesIn(path.join(folder, 'node_modules', NAME, 'dist')),
    filesIn(path.join(root, 'dist')),
  );
  assert.ok(!fs.existsSync(path.join(folder, 'node_modules/expo')));

  const command = path.join(folder, 'node_modules/.bin', NAME);
  assert.match(execFileSync(command, ['--help'], { cwd: folder, encoding: 'utf8' }), /^Usage/);
  const env = { PORT: '0', DATA_DIR: path.join(folder, 'data'), DATABASE_URL: '' };
  server = await startProcess([command], { ...env, REVIEWER_PASSWORD: REVIEWER.password });

  // Signing up with a photo needs both native libraries.
  const student = await newStudent(server);
  assert.equal((await ok(student.get('/adverts'))).total, 0);
  (await connectDevice(t, student)).socket.close();
  for (const site of ['/app/', '/console/']) {
    const page = await (await fetch(server.url + site)).text();
    const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(page)[1], server.url + site));
    assert.match(script.headers.get('content-type'), /javascript/);
    assert.ok((await script.text()).length > 0);
  }
});
