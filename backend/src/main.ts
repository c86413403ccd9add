import path from 'node:path';

import { askRunningServer } from './cli/operatorChannel';
import { serve } from './cli/serve';
import { isTask, type TaskRequest, tasks } from './cli/tasks';
import { readConfig, urlOf } from './config';
import { OperatorError } from './operatorError';
import { openContext, openStores } from './server';
import { checkHoldsData } from './storage/dataFolder';

const USAGE = `Usage: student-part-time-job [command]

  (no command)            Serve the API, the web app and the console
  reset-password EMAIL    Print a one-time link that sets a new password
  backup FOLDER           Copy the database and files into a new folder
  restore FOLDER          Load a backup into an empty DATA_DIR or database

Settings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL and others in docs/hosting.md.`;

async function runTask(request: TaskRequest) {
  const config = readConfig(process.env);
  const answer = config.databaseUrl ? null : await askRunningServer(config, request);
  if (answer !== null) return answer;
  const { task, argument } = request;
  if (task !== 'restore') await checkHoldsData(config);
  if (task === 'reset-password') {
    const { context, close } = await openContext(config);
    return tasks[task](context, argument, urlOf(config)).finally(close);
  }
  const { stores, close } = await openStores(config);
  return tasks[task](stores, argument).finally(close);
}

async function main([command, argument, ...extra]: string[]) {
  if (command === undefined) return serve(readConfig(process.env));
  if (['help', '--help', '-h'].includes(command)) return console.log(USAGE);
  if (!isTask(command) || !argument || extra.length > 0) throw new OperatorError(USAGE);
  const absolute = command === 'reset-password' ? argument : path.resolve(argument);
  console.log(await runTask({ task: command, argument: absolute }));
}

main(process.argv.slice(2)).catch((error: unknown) => {
  // A refusal by the operating system, such as a folder that can't be written, explains itself too.
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
});
