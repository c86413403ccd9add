import type { WeekRange } from '@/domain/week';

import { WeekEditor } from './WeekEditor';
import { WeekPicture } from './WeekPicture';

type Props = {
  value: readonly WeekRange[];
  /** Without it the grid is a small picture, with any `shifts` laid over it. */
  onChange?: (week: WeekRange[]) => void;
  shifts?: readonly WeekRange[];
};

export function AvailabilityGrid({ value, onChange, shifts }: Props) {
  return onChange ? (
    <WeekEditor value={value} onChange={onChange} />
  ) : (
    <WeekPicture value={value} shifts={shifts} />
  );
}
