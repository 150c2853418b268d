import type { KindName, LocalFile, OutboxItem, Progress } from './outbox.interface';

export const ATTEMPTS_BEFORE_FAILED = 5;

export const isUnsent = (item: Progress): boolean => item.state !== 'synced';

export const isFailed = (item: Progress): boolean =>
  item.state === 'rejected' || (item.state === 'queued' && item.attempts >= ATTEMPTS_BEFORE_FAILED);

export const POSTPONING_CODE = 'active_trip_exists';

/** The server will take it once the driver's other running trip is over. */
export const isPostponed = ({ state, lastError }: Progress): boolean =>
  state === 'queued' && lastError?.code === POSTPONING_CODE;

export const needsUpload = (item: Progress & { file?: LocalFile | null }): boolean =>
  Boolean(item.file) && item.storageKey === null;

export const itemsOf = <Name extends KindName>(
  items: readonly OutboxItem[],
  kind: Name,
): OutboxItem<Name>[] => items.filter(item => item.kind === kind) as OutboxItem<Name>[];
