/** ISO 8601, in UTC. */
export type Instant = string;

export type Page<T> = { items: T[]; nextCursor: string | null };
export type PageQuery = { cursor?: string; limit?: number };
