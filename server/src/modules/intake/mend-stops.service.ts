import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';
import {
  changeStops,
  placeStops,
  type InvoiceChanges,
  type Placement,
  type StopChange,
  type StopFields,
} from '../stops';
import { storedPlaceKeyOf, type StopMatch } from './match-stops';
import type { StoredStop } from './stored-plan.query';

/** A matched stop with its place on its trip, and its fields as they are to be written. */
export type PlacedMatch = Omit<StopMatch, 'action'> & Placement & { fields: StopFields };

export type Mend = PlacedMatch & { stored: StoredStop };

type ItemIdsByDescription = [description: string, ids: string[]][];

const loadReplacedItems = async (
  { db }: CompanyTransaction,
  mends: readonly Mend[],
): Promise<Map<string, ItemIdsByDescription>> => {
  const ids = mends.flatMap(({ invoices }) =>
    invoices.flatMap(({ replaces }) => replaces?.id ?? []),
  );
  const replaced = await db
    .selectFrom('invoices')
    .select([
      'id',
      sql<ItemIdsByDescription>`to_json(array(
        select json_build_array(description, array_agg(id order by position))
        from items where invoice_id = invoices.id group by description
      ))`.as('items'),
    ])
    .where(isAnyOf('id', ids))
    .execute();
  return new Map(replaced.map(({ id, items }) => [id, items]));
};

/** Invoices that the file leaves out stay. An item that is still listed keeps its id. */
const invoiceChangesOf = (
  { stored, invoices }: Mend,
  replacedItems: Map<string, ItemIdsByDescription>,
): InvoiceChanges => ({
  removedIds: invoices.flatMap(({ replaces }) => replaces?.id ?? []),
  written: invoices.map(({ invoice, replaces }, index) => {
    const unclaimed = new Map(replaces && replacedItems.get(replaces.id));
    return {
      ...invoice,
      position: replaces?.position ?? Math.max(-1, ...stored.invoicePositions) + 1 + index,
      items: invoice.items.map(item => ({ ...item, id: unclaimed.get(item.description)?.shift() })),
    };
  }),
});

/** Brings stored stops up to date with what came in, and takes returned ones onto their new trips. */
export const mendStops = async (tx: CompanyTransaction, mends: readonly Mend[]): Promise<void> => {
  if (mends.length === 0) return;
  const replacedItems = await loadReplacedItems(tx, mends);
  const changes = mends.map((mend): StopChange => {
    const { stop, stored, fields, sources } = mend;
    const keepsPin = fields.lat === null && storedPlaceKeyOf(stored) === stop.key;
    return {
      id: stored.id,
      seenTripId: stored.tripId,
      fields: keepsPin ? { ...fields, lat: undefined, lng: undefined } : fields,
      invoices: invoiceChangesOf(mend, replacedItems),
      sources: { ...stored.sources, ...sources },
    };
  });
  await changeStops(tx, changes, { arePinsConfirmed: false });

  const moving = mends.filter(({ stored, tripId }) => stored.tripId !== tripId);
  await placeStops(
    tx,
    moving.map(({ stored, tripId, sequence }) => ({ id: stored.id, tripId, sequence })),
  );
};
