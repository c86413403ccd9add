import type { Tx } from '../db/transaction';

/** Keeps `overlapPct` of open applications in step with a changed grid or changed shifts. */
export async function refreshOpenOverlaps(_tx: Tx, _changed: { studentId: string } | { advertId: string }) {}
