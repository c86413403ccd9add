import type { Context } from '../context';
import { OperatorError } from '../operatorError';
import { restoreBackup, writeBackup } from '../services/backups';
import { issueResetCode } from '../services/oneTimeCodes';

/** The operator's commands. Each takes one argument, and returns what to print. */
export const tasks = {
  async 'reset-password'(context: Context, email: string, ownUrl: string) {
    const code = await issueResetCode(context, email.trim().normalize('NFC').toLowerCase());
    if (!code) throw new OperatorError(`No account has the email ${email}.`);
    return `This link works once, for 24 hours:\n${context.config.publicUrl ?? ownUrl}/auth/reset?code=${code}`;
  },
  async backup(context: Context, folder: string) {
    await writeBackup(context, folder);
    return `Backed up to ${folder}`;
  },
  async restore(context: Context, folder: string) {
    await restoreBackup(context, folder);
    return `Restored from ${folder}`;
  },
};

export type TaskRequest = { task: keyof typeof tasks; argument: string };

export const isTask = (name: string): name is keyof typeof tasks => Object.hasOwn(tasks, name);
