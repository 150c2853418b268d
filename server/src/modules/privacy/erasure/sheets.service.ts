import { isAnyOf } from '../../../core/database/database';
import { entryKeyOf, rememberErased } from '../../intake';
import type { Erasure } from './erasure';

/** Forgets what sheets said of these records, and keeps the same rows from adding the person again. */
export const forgetSheetEntries = async (
  { tx, scope }: Erasure,
  subjectIds: readonly string[],
): Promise<void> => {
  const rows = await tx.db
    .deleteFrom('sheetEntries')
    .where(isAnyOf('subjectId', subjectIds))
    .returning('said')
    .$castTo<{ said: Partial<Record<string, string>> }>()
    .execute();
  const described = [
    ...rows.map(({ said }) => [
      said.driverName ?? said.siteName,
      said.licenceNumber ?? said.addressText,
    ]),
    ...scope.sightings.map(({ name, document, address }) => [
      name,
      scope.kind === 'driver' ? document : address,
    ]),
  ];
  await rememberErased(
    tx,
    described.flatMap(([name, detail]) => (name && detail ? entryKeyOf(name, detail) : [])),
  );
};
