import type { Config } from '../config';
import { startServer } from '../server';

export async function serve(config: Config) {
  const { url, firstReviewer, context, close } = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      context.log.info({ signal }, 'shutting down');
      await close();
      process.exit(0);
    });
  }
  if (firstReviewer) {
    console.log(`First reviewer (shown only now): ${firstReviewer.email}  ${firstReviewer.password}`);
  }
  console.log(`Listening on ${url}\n  App:     ${url}/app/\n  Console: ${url}/console/`);
}
