// Only one process can open the embedded database, so a command asks the running server to do its work.
// The server listens for that on a loopback port, behind a secret that only DATA_DIR's owner can read.
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { createServer, type IncomingMessage, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { json, text } from 'node:stream/consumers';

import type { Config } from '../config';
import type { Context } from '../context';
import { OperatorError } from '../operatorError';
import { digest, randomSecret } from '../services/sessions';
import { nullIfMissing } from '../storage/fileStore';
import { type TaskRequest, tasks } from './tasks';

const REFUSED = 422;
const host = '127.0.0.1';
const addressFile = ({ dataDir }: Config) => path.join(dataDir, 'operator.json');

export async function openOperatorChannel(context: Context, ownUrl: string) {
  const secret = randomSecret();
  const server = createServer(async (req, res) => {
    if (digest(req.headers.authorization ?? '') !== digest(secret)) return res.writeHead(401).end();
    try {
      const { task, argument } = (await json(req)) as TaskRequest;
      res.end(await tasks[task](context, argument, ownUrl));
    } catch (error) {
      res.writeHead(REFUSED).end((error as Error).message);
    }
  });
  await once(server.listen(0, host), 'listening');
  const { port } = server.address() as AddressInfo;
  await fs.writeFile(addressFile(context.config), JSON.stringify({ port, secret }), { mode: 0o600 });
  return async () => {
    await fs.rm(addressFile(context.config), { force: true });
    await once(server.close(), 'close');
  };
}

/** Null when no server is running on this data folder. */
export async function askRunningServer(config: Config, task: TaskRequest) {
  const address = await fs.readFile(addressFile(config), 'utf8').catch(nullIfMissing);
  if (!address) return null;
  const { port, secret } = JSON.parse(address);
  const call = request({ host, port, method: 'POST', agent: false, headers: { authorization: secret } });
  try {
    const [reply] = (await once(call.end(JSON.stringify(task)), 'response')) as [IncomingMessage];
    const answer = await text(reply);
    if (reply.statusCode === REFUSED) throw new OperatorError(answer);
    return reply.statusCode === 200 ? answer : null;
  } catch (error) {
    // A server that was killed leaves its file behind.
    if ((error as NodeJS.ErrnoException).code === 'ECONNREFUSED') return null;
    throw error;
  }
}
