import type { JobPlace } from '@/domain/jobPlace';

/** react-native-maps has no web build; the address is always there as text. */
export const JobMap = (_props: { place: JobPlace }) => null;
