import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN = '/usr/lib/postgresql';

export function findPostgres() {
  const debian = fs.existsSync(DEBIAN)
    ? fs.readdirSync(DEBIAN).map((version) => `${DEBIAN}/${version}/bin`)
    : [];
  const found = [...(process.env.PATH ?? '').split(path.delimiter), ...debian.reverse()].find((folder) =>
    fs.existsSync(path.join(folder, 'initdb')),
  );
  if (!found)
    throw new Error(
      'The API tests need PostgreSQL. Install it (`apt install postgresql`) or put initdb on the PATH.',
    );
  return found;
}

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** A throwaway cluster on loopback. `stop` and `start` keep its data; `remove` ends it. */
export async function startPostgres() {
  const bin = findPostgres();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    promisify(execFile)(path.join(bin, program), ['-D', 'cluster', ...args], { ...user, cwd: folder });

  const port = await freePort();
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300`;
  const start = () => call('pg_ctl', '-w', '-l', 'log', '-o', settings, 'start');
  const stop = () => call('pg_ctl', '-w', '-m', 'fast', 'stop');
  await call('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (fs.existsSync(path.join(folder, 'cluster/postmaster.pid'))) await stop();
      fs.rmSync(folder, { recursive: true });
    },
  };
}
