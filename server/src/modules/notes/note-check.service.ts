import { checkNote, checkPartialQuantities } from '@haulnote/contract/deliveries/note.rule';
import type { NewNote, OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import { invalid, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { checkOwnMedia } from '../media';
import type { LockedDriverStop } from './lock-driver-stop.service';

const findOccurrence = async (
  { db, companyId }: Transaction,
  code: string,
  { trip }: LockedDriverStop,
): Promise<OccurrenceType> => {
  const { editedAt, ...occurrence } = await db
    .selectFrom('occurrenceTypes')
    .select(['code', 'label', 'requiresPhoto', 'editedAt'])
    .where(eb => eb.and({ companyId, code }))
    .executeTakeFirstOrThrow(() => invalid({ occurrenceCode: 'unknown' }));
  return editedAt && editedAt > trip.createdAt
    ? { ...occurrence, requiresPhoto: false }
    : occurrence;
};

/**
 * Holds a note to the rules, and gives its occurrence. A photo rule or a quantity that the Tower
 * edited is not enforced: the phone may have been offline, and the driver cannot go back.
 */
export const checkNewNote = async (
  tx: Transaction,
  note: NewNote,
  stop: LockedDriverStop,
): Promise<OccurrenceType | null> => {
  const { outcome, attachments, signatureKey } = note;
  const occurrence = note.occurrenceCode
    ? await findOccurrence(tx, note.occurrenceCode, stop)
    : null;
  refuseProblems(
    checkNote({
      outcome,
      occurrence,
      attachments: attachments.filter(({ storageKey }) => storageKey !== signatureKey),
      isSigned: signatureKey !== null,
      isAcceptanceRequested: note.acceptancePhone !== null,
    }),
  );
  if (outcome === 'partial' && !stop.delivery.editedAt) {
    const ordered = await tx.db
      .selectFrom('items')
      .innerJoin('invoices', 'invoices.id', 'items.invoiceId')
      .select(['items.id', 'quantity'])
      .where('deliveryId', '=', note.deliveryId)
      .execute();
    refuseProblems(checkPartialQuantities(note.items, ordered));
  }
  await checkOwnMedia(tx, {
    signatureKey,
    ...Object.fromEntries(
      attachments.map(({ storageKey }, index) => [`attachments.${index}.storageKey`, storageKey]),
    ),
  });
  return occurrence;
};
