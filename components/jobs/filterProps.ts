import type { Facets, JobFilters } from '@/domain/api/adverts';

/** `facets` is missing until a search has answered; the options then show no counts. */
export type FilterProps = { filters: JobFilters; facets?: Facets; onChange: (filters: JobFilters) => void };
