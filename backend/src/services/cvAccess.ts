import type { Context } from '../context';

export async function businessMayReadCv(_context: Context, _businessUserId: string, _studentId: string) {
  return false;
}
