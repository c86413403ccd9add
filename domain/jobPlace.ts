import type { JobDetail } from './api/adverts';
import { findNeighbourhood } from './areas';
import type { Point } from './barcelona';

export type JobPlace = { point: Point; neighbourhood: string; approximate: boolean };

/** The business's own point when the job is there; otherwise the middle of the advert's neighbourhood. */
export function placeOf({ neighbourhood, business }: JobDetail): JobPlace | undefined {
  const exact = business.neighbourhood === neighbourhood ? business.location : null;
  const point = exact ?? findNeighbourhood(neighbourhood);
  return point && { point: { lat: point.lat, lon: point.lon }, neighbourhood, approximate: !exact };
}
