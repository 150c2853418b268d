import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { isErased } from '@haulnote/contract/privacy/erased.rule';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';
import { bareNumberOf, fieldsOf, type RevisionRow } from '../stops';
import { loadErasedTest, rememberErased } from './erased-rows.service';
import type { Findings } from './findings';
import { dayOf } from './group-rows';
import type { Destination } from './match.interface';
import type { SaidStop } from './merge/said';
import { stopOfValues, type StopField } from './merge/values';
import type { Pairing } from './pair-stops';

const CONTACT_FIELDS: StopField[] = ['phone', 'email', 'instructions'];

const PLACE_FIELDS: StopField[] = [
  ...CONTACT_FIELDS,
  ...(['customerName', 'taxId', 'addressText', 'coordinates'] as const),
  ...(['district', 'city', 'state', 'postalCode', 'municipalityCode'] as const),
];

const orderKeyOf = (placeKey: string, order: string): string => `${placeKey}\n${order}`;

/** What stands for an invoice's number at a stop that has none. Empty if the stop could recur on any day. */
const visitOf = (
  reference: string | null,
  { day, tripId }: Pick<SaidStop, 'day' | 'tripId'>,
): string => (reference ? `#${reference}` : day || tripId || '');

type SourcedRevision = RevisionRow & { said: SaidStop | null; isShown: boolean };

const orderKeysOf = ({ said, isShown, ...revision }: SourcedRevision): string[] => {
  // The source of a stop that has gone to another customer may be speaking of that one.
  const places = [
    fieldsOf(revision),
    ...(said?.values.addressText && isShown ? [stopOfValues(said.values)] : []),
  ];
  const numbers = [
    ...revision.invoices.map(({ number }) => number),
    ...(said?.invoices ?? []).flatMap(({ values }) => values.invoiceNumber ?? []),
  ];
  return places.flatMap(place =>
    [...numbers.map(bareNumberOf), visitOf(place.reference, said ?? {})]
      .filter(Boolean)
      .map(order => orderKeyOf(placeKeyOf(place), order)),
  );
};

/** A value that is unknown is a conflict if a source gives it again, so it does not come back unasked. */
const forgetSaid = async (
  db: Database,
  stopIds: readonly string[],
  fields: StopField[],
): Promise<void> => {
  const unknown = JSON.stringify(Object.fromEntries(fields.map(field => [field, null])));
  await sql`update stop_sources set said = jsonb_set(said::jsonb - 'others', '{values}', (said::jsonb -> 'values') || ${unknown}::jsonb)
    where ${isAnyOf('deliveryId', stopIds)}`.execute(db);
};

export const forgetSaidContact = (
  { db }: CompanyTransaction,
  stopIds: readonly string[],
): Promise<void> => forgetSaid(db, stopIds, CONTACT_FIELDS);

/** Call it before these rows of `stop_revisions` are erased. Their orders are not taken in again. */
export const forgetSaidPlace = async (
  tx: CompanyTransaction,
  revisions: Expression<SqlBool>,
): Promise<void> => {
  const { db } = tx;
  const { rows } = await sql<SourcedRevision>`
    select *, (select said from stop_sources where delivery_id = stop_revisions.delivery_id),
      number = (select shown_revision from deliveries where id = delivery_id) as is_shown
    from stop_revisions where ${revisions}`.execute(db);
  await rememberErased(tx, rows.flatMap(orderKeysOf));

  const stopIds = rows.map(({ deliveryId }) => deliveryId);
  await forgetSaid(db, stopIds, PLACE_FIELDS);
  await sql`update stop_sources set lookup_key = null, said = said::jsonb - 'lookupKey'
    where ${isAnyOf('deliveryId', stopIds)}`.execute(db);
};

/** Gives a pairing less its erased orders, or null if it has no other. A new order of the same customer is taken. */
export type ErasureFilter = (pairing: Pairing, destination: Destination) => Pairing | null;

export const loadErasureFilter = async (
  db: Database,
  companyId: string,
  findings: Findings,
): Promise<ErasureFilter> => {
  const wasErased = await loadErasedTest(db, companyId);
  if (!wasErased) return pairing => pairing;

  return (pairing, { id, incoming }) => {
    const { stop, stored } = pairing;
    const isLive = (order: string): boolean => !wasErased(orderKeyOf(stop.key, order));
    const invoices = pairing.invoices.filter(({ number }) => isLive(bareNumberOf(number)));
    const isWhole =
      stop.invoices.length > 0
        ? invoices.length === pairing.invoices.length
        : isLive(visitOf(stop.reference, { day: dayOf(incoming.plannedStart), tripId: id }));
    if (isWhole) return pairing;

    findings.warn('person_erased', stop.origin, 'customerName');
    if (invoices.length === 0) return null;
    return { stop, invoices, stored: isErased(stored?.fields.customer.name) ? undefined : stored };
  };
};
