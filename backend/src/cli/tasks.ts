import type { Context } from '../context';
import { OperatorError } from '../operatorError';
import { restoreBackup, type Stores, writeBackup } from '../services/backups';
import { issueResetCode } from '../services/oneTimeCodes';

/** The operator's commands. Each takes one argument, and returns what to print. */
export const tasks = {
  async 'reset-password'(context: Context, email: string, ownUrl: string) {
    const code = await issueResetCode(context, email.trim().normalize('NFC').toLowerCase());
    if (!code) throw new OperatorError(`No account has the email ${email}.`);
    return `This link works once, for 24 hours:\n${context.config.publicUrl ?? ownUrl}/auth/reset?code=${code}`;
  },
  async backup(stores: Stores, folder: string) {
    const { missingFiles } = await writeBackup(stores, folder);
    if (missingFiles === 0) return `Backed up to ${folder}`;
    throw new OperatorError(`Backed up to ${folder}, but DATA_DIR lacks ${missingFiles} of the uploads.`);
  },
  async restore(stores: Stores, folder: string) {
    await restoreBackup(stores, folder);
    return `Restored from ${folder}`;
  },
};

export type TaskRequest = { task: keyof typeof tasks; argument: string };

export const isTask = (name: string): name is keyof typeof tasks => Object.hasOwn(tasks, name);
