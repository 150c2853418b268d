import { sql } from 'kysely';

/** Longer than any try at sending, so a claim this old belongs to a process that died. */
export const ABANDONED_BEFORE = sql<string>`now() - interval '2 minutes'`;

/** No living process is sending this row's message. */
export const IS_UNCLAIMED = sql<boolean>`(claimed_at is null or claimed_at < ${ABANDONED_BEFORE})`;
