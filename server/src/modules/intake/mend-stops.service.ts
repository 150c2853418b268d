import { groupBy } from '@haulnote/contract/core/group-by.util';
import { placeKeyOf } from '@haulnote/contract/imports/place.rule';
import type { CompanyTransaction } from '../../core/transaction';
import {
  changeStops,
  loadRevisions,
  placeStops,
  type InvoiceToWrite,
  type RevisionRow,
  type Placement,
  type StopChange,
  type StopFields,
} from '../stops';
import type { StopMatch } from './match-stops';
import type { StoredStop } from './stored-plan.query';

/** A matched stop with its place on its trip, and its fields as they are to be written. */
export type PlacedMatch = Omit<StopMatch, 'action'> & Placement & { fields: StopFields };

export type Mend = PlacedMatch & { stored: StoredStop };

/** What the source leaves blank stays. An item that is still listed keeps its id. */
const mendInvoice = (
  stored: RevisionRow['invoices'][number],
  incoming: InvoiceToWrite,
): InvoiceToWrite => {
  const unclaimed = groupBy(stored.items, ({ description }) => description);
  return {
    ...incoming,
    id: stored.id,
    shipper: incoming.shipper ?? stored.shipper,
    series: incoming.series ?? stored.series,
    weightKg: incoming.weightKg ?? stored.weightKg,
    volumes: incoming.volumes ?? stored.volumes,
    remark: incoming.remark ?? stored.remark,
    items: incoming.items.map(item => ({
      ...item,
      id: unclaimed.get(item.description)?.shift()?.id,
    })),
  };
};

/** Invoices that the source leaves out stay, and new ones go last. */
const mendInvoices = ({ invoices }: Mend, newest: RevisionRow): InvoiceToWrite[] => [
  ...newest.invoices.map(stored => {
    const incoming = invoices.find(({ replaces }) => replaces?.id === stored.id);
    return incoming ? mendInvoice(stored, incoming.invoice) : stored;
  }),
  ...invoices.flatMap(({ invoice, replaces }) => (replaces ? [] : invoice)),
];

const mendFields = ({ stop, stored, fields }: Mend): StopChange['fields'] => {
  const keptIfUnmoved = placeKeyOf(stored) === stop.key ? undefined : null;
  return {
    ...fields,
    lat: fields.lat ?? keptIfUnmoved,
    lng: fields.lng ?? keptIfUnmoved,
    addressParts: fields.addressParts ?? keptIfUnmoved,
    reference: fields.reference ?? undefined,
    instructions: fields.instructions ?? undefined,
    window: fields.window ?? undefined,
  };
};

/** Brings stored stops up to date with what came in, and takes returned ones onto their new trips. */
export const mendStops = async (tx: CompanyTransaction, mends: readonly Mend[]): Promise<void> => {
  if (mends.length === 0) return;
  const revisionsOf = await loadRevisions(
    tx.db,
    mends.map(({ stored }) => stored.id),
  );
  const changes = mends.map((mend): StopChange => {
    const { stored, sources } = mend;
    return {
      id: stored.id,
      seenTripId: stored.tripId,
      fields: mendFields(mend),
      invoices: mendInvoices(mend, revisionsOf(stored.id)[0]),
      sources: { ...stored.sources, ...sources },
    };
  });
  await changeStops(tx, changes, { source: 'file' });

  const moving = mends.filter(({ stored, tripId }) => stored.tripId !== tripId);
  await placeStops(
    tx,
    moving.map(({ stored, tripId, sequence }) => ({ id: stored.id, tripId, sequence })),
  );
};
