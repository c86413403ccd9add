import type { Decision, Resolution } from '../../../domain/api/review';
import { call, refusedAs } from '../api';
import type { Announce } from '../ui/Workbench';

const TOO_LATE =
  'Not saved: that case changed or was decided since you opened it. If a colleague is in this list, pick a case further down.';

/** False for a decision that came too late, which is news and not an error: the lists reload either way. */
export async function submitDecision(
  path: string,
  body: Decision | Resolution,
  done: string,
  announce: Announce,
) {
  try {
    await call('POST', path, body);
    announce({ text: done, saved: true });
    return true;
  } catch (error) {
    if (!refusedAs(error, 'stale_review') && !refusedAs(error, 'not_found')) throw error;
    // The reload may take the case away, and its form with it.
    const typed = 'rejectReason' in body ? ` Your reason was: ${body.rejectReason}` : '';
    announce({ text: TOO_LATE + typed, saved: false });
    return false;
  }
}
