import type { Config } from '../config';
import { startJobs } from '../jobs/schedule';
import { startServer } from '../server';
import { openOperatorChannel } from './operatorChannel';

export async function serve(config: Config) {
  const { url, firstReviewer, context, close } = await startServer(config);
  const stopJobs = startJobs(context);
  const closeChannel = config.databaseUrl ? undefined : await openOperatorChannel(context, url);

  // Ctrl-C under npm arrives twice, from the terminal and from npm.
  let stopping = false;
  async function stop(signal: string) {
    if (stopping) return;
    stopping = true;
    context.log.info({ signal }, 'shutting down');
    await Promise.all([stopJobs(), closeChannel?.()]);
    await close();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  if (firstReviewer) {
    console.log(`First reviewer (shown only now): ${firstReviewer.email}  ${firstReviewer.password}`);
  }
  console.log(`Listening on ${url}\n  App:     ${url}/app/\n  Console: ${url}/console/`);
}
