import { serve } from './cli/serve';
import { readConfig } from './config';
import { OperatorError } from './operatorError';

async function main() {
  await serve(readConfig(process.env));
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
