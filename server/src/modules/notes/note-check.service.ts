import {
  checkInvoiceResults,
  hasEveryStub,
  invoiceResultOf,
} from '@haulnote/contract/deliveries/invoice-result.rule';
import { checkNote } from '@haulnote/contract/deliveries/note.rule';
import type { NewNote, OccurrenceType } from '@haulnote/contract/deliveries/note.schema';
import { sql, type SqlBool } from 'kysely';
import { refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { checkOwnMedia } from '../media';
import type { SeenRevision } from './seen-revision.rule';

export type OccurrenceOf = (
  code: string | null,
) => Pick<OccurrenceType, 'label' | 'requiresPhoto'> | null;

/** A field of each element of one of the note's lists, by its path. */
export const byPath = <Field extends string>(
  list: string,
  elements: readonly Record<Field, string | null>[] = [],
  field: Field,
) =>
  Object.fromEntries(
    elements.map((element, index) => [`${list}.${index}.${field}`, element[field]]),
  );

export const findOccurrences = async (
  { db, companyId }: Transaction,
  note: Pick<NewNote, 'occurrenceCode' | 'invoices'>,
  tripCreatedAt: string,
): Promise<OccurrenceOf> => {
  const codes = {
    occurrenceCode: note.occurrenceCode,
    ...byPath('invoices', note.invoices, 'occurrenceCode'),
  };
  const named = Object.entries(codes).filter(([, code]) => code);
  if (named.length === 0) return () => null;
  const types = await db
    .selectFrom('occurrenceTypes')
    .select(['code', 'label'])
    .select(
      sql<boolean>`requires_photo and (edited_at > ${tripCreatedAt}) is not true`.as(
        'requiresPhoto',
      ),
    )
    .where('companyId', '=', companyId)
    .where(sql<SqlBool>`code = any(${named.map(([, code]) => code)})`)
    .execute();
  const occurrenceOf: OccurrenceOf = code => types.find(type => type.code === code) ?? null;
  const unknown = named.filter(([, code]) => !occurrenceOf(code));
  refuseProblems(Object.fromEntries(unknown.map(([path]) => [path, 'unknown'])));
  return occurrenceOf;
};

const tookStubsAsSignature = async (
  { db, companyId }: Transaction,
  since: string,
): Promise<boolean> => {
  const { stubIsSignature, stubWasSignatureUntil } = await db
    .selectFrom('companies')
    .select(['stubIsSignature', 'stubWasSignatureUntil'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return stubIsSignature || (stubWasSignatureUntil ?? '') > since;
};

/**
 * Holds a note to the rules and to the revision that it is about, and gives its occurrences. A rule
 * that the Tower tightened since the trip was made is not enforced: the phone may have been offline,
 * and the driver cannot go back.
 */
export const checkNewNote = async (
  tx: Transaction,
  note: NewNote,
  { revision: { invoices }, isLost }: SeenRevision,
  tripCreatedAt: string,
): Promise<OccurrenceOf> => {
  const { outcome, attachments, signatureKey } = note;
  const occurrenceOf = await findOccurrences(tx, note, tripCreatedAt);
  const failed = invoices
    .map(invoice => invoiceResultOf(invoice, note))
    .filter(result => result.outcome !== 'delivered');
  const isSigned =
    signatureKey !== null ||
    (hasEveryStub(invoices, note) && (await tookStubsAsSignature(tx, tripCreatedAt)));
  refuseProblems(
    checkNote({
      outcome,
      occurrence: occurrenceOf(note.occurrenceCode),
      invoiceOccurrences: failed.map(({ occurrenceCode }) => occurrenceOf(occurrenceCode)),
      attachments: attachments.filter(({ storageKey }) => storageKey !== signatureKey),
      isSigned,
      isAcceptanceRequested: note.acceptancePhone !== null,
    }),
  );
  if (!isLost) refuseProblems(checkInvoiceResults(invoices, note));
  await checkOwnMedia(tx, {
    signatureKey,
    ...byPath('attachments', attachments, 'storageKey'),
    ...byPath('invoices', note.invoices, 'stubKey'),
  });
  return occurrenceOf;
};
