import type { Job } from '../../../domain/api/adverts';

/** A live advert of a verified business, without what depends on who is looking. */
export type ListedJob = Omit<Job, 'overlapPct' | 'applied'>;

/** What the index keeps of an advert beside its sets and columns. Serialising it once spares every search that. */
export type SeatedJob = Pick<Job, 'id' | 'type' | 'neighbourhood'> & { ownerId: string; jsonTail: string };

export function toSeatedJob(job: ListedJob): SeatedJob {
  const { id, type, neighbourhood, business } = job;
  return { id, type, neighbourhood, ownerId: business.ownerUserId, jsonTail: JSON.stringify(job).slice(1) };
}

/** The JSON of a `Job`. */
export const jobJson = ({ jsonTail }: SeatedJob, overlapPct: number | null, applied: boolean) =>
  `{"overlapPct":${overlapPct},"applied":${applied},${jsonTail}`;
