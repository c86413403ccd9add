import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { REVIEWER } from '../../../backend/tests/support/people';

/** The built server, as `npm start` runs it. After `stop`, `start` brings it back on the same port and data. */
export function builtServer(dataDir, settings = {}) {
  let child;
  const server = {
    url: '',
    async start() {
      child = spawn(process.execPath, [path.resolve('dist/server/main.mjs')], {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
          ...process.env,
          HOST: '127.0.0.1',
          PORT: server.url ? new URL(server.url).port : '0',
          DATA_DIR: dataDir,
          DATABASE_URL: '',
          REVIEWER_EMAIL: REVIEWER.email,
          REVIEWER_PASSWORD: REVIEWER.password,
          RATE_LIMIT_FACTOR: '1000',
          LOG_LEVEL: 'error',
          ...settings,
        },
      });
      server.url = await new Promise((resolve, reject) => {
        let output = '';
        child.stdout.on('data', (chunk) => {
          const listening = /Listening on (\S+)\n/.exec((output += chunk));
          if (listening) resolve(listening[1]);
        });
        child.on('exit', () => reject(new Error(`The server did not start:\n${output}`)));
      });
    },
    async stop() {
      if (child.exitCode !== null || child.signalCode) return;
      child.kill();
      await once(child, 'exit');
    },
  };
  return server;
}
