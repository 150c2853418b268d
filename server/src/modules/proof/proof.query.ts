import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { Language } from '@haulnote/contract/core/language';
import { lateNoteOf, resolvingNoteOf, stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import { isAnyOf } from '../../core/database/database';
import { loadCompany, loadOneShipperTest } from '../company';
import { carriesAnyOf } from '../search';
import { loadDeliveries } from '../stops';
import { visitOfInvoice } from './invoice-visit.rule';
import type { InvoiceProof, Letterhead, ProofStop, StopsProof, Visit } from './proof.interface';
import { loadVisitReader, type ProofSources } from './visits.query';

const loadLetterhead = async (
  { db }: ProofSources,
  companyId: string,
  chosenLanguage?: Language,
): Promise<Letterhead> => {
  const { name, language, currency, timeZone, country } = await loadCompany(db, companyId);
  return {
    carrier: name,
    language: chosenLanguage ?? language,
    currency,
    timeZone,
    country,
    issuedAt: new Date().toISOString(),
  };
};

const asOnDayOf = (letterhead: Letterhead, visit?: Visit): Letterhead => ({
  ...letterhead,
  carrier: visit?.carrier ?? letterhead.carrier,
  timeZone: visit?.timeZone ?? letterhead.timeZone,
});

export const loadStopsProof = async (
  services: ProofSources,
  companyId: string,
  deliveries: readonly Delivery[],
  language?: Language,
): Promise<StopsProof> => {
  const [letterhead, visitOf] = await Promise.all([
    loadLetterhead(services, companyId, language),
    loadVisitReader(services, companyId, deliveries),
  ]);
  const stops = deliveries.map((stop): ProofStop => {
    const leading = resolvingNoteOf(stop) ?? lateNoteOf(stop) ?? stop.notes.at(-1);
    const visits = stop.notes
      .toSorted((a, b) => Number(b === leading) - Number(a === leading))
      .map(note => visitOf(stop, note));
    const { customerName, customerTaxId, addressText, invoices } = visits[0] ?? {
      ...stop,
      customerName: stop.customer.name,
      customerTaxId: stop.customer.taxId,
    };
    const { tripId, sequence } = stop;
    return {
      customerName,
      customerTaxId,
      addressText,
      invoices,
      tripId,
      sequence,
      stage: stageOf(stop),
      visits,
    };
  });
  return { letterhead: asOnDayOf(letterhead, stops.flatMap(({ visits }) => visits)[0]), stops };
};

const invoicesEverNotedAt = ({ invoices, notes }: Delivery): { id: string }[] => [
  ...invoices,
  ...notes.flatMap(({ revision }) => revision?.invoices ?? []),
];

type Standing = Pick<InvoiceProof, 'returnedAt'> & {
  /** A visit may have brought only a part. */
  whole: Pick<Invoice, 'totalValue' | 'weightKg' | 'volumes'>;
};

const loadStandings = async (
  { db }: ProofSources,
  invoiceIds: readonly string[],
): Promise<Map<string, Standing>> => {
  const rows = await db
    .selectFrom('invoiceStates')
    .select(['id', 'returnedAt', 'totalValue', 'weightKg', 'volumes'])
    .where(isAnyOf('id', invoiceIds))
    .execute();
  return new Map(rows.map(({ id, returnedAt, ...whole }) => [id, { returnedAt, whole }]));
};

/**
 * The proofs of many invoices, in the order asked, in a fixed number of queries. One that no stop of
 * the company carries is left out. A note that is flagged or was set aside proves nothing to a shipper.
 */
export const loadInvoiceProofs = async (
  services: ProofSources,
  companyId: string,
  invoiceIds: readonly string[],
  language?: Language,
): Promise<InvoiceProof[]> => {
  const stops = await loadDeliveries(services.db, companyId, carriesAnyOf(invoiceIds));
  const [letterhead, visitOf, areOfOneShipper, standings] = await Promise.all([
    loadLetterhead(services, companyId, language),
    loadVisitReader(services, companyId, stops),
    loadOneShipperTest(services.db, companyId, stops.flatMap(invoicesEverNotedAt)),
    loadStandings(services, invoiceIds),
  ]);
  const planned = new Map(stops.flatMap(({ invoices }) => invoices.map(each => [each.id, each])));
  const latestFirst = stops
    .flatMap(stop => stop.notes.filter(({ flag }) => !flag).map(note => visitOf(stop, note)))
    .sort((a, b) => Date.parse(b.note.createdAt) - Date.parse(a.note.createdAt));
  const visitsByInvoice = groupBy(
    latestFirst.flatMap(visit => visit.invoices.map(({ id }) => ({ id, visit }))),
    ({ id }) => id,
  );

  return invoiceIds.flatMap(id => {
    const own = (visitsByInvoice.get(id) ?? []).flatMap(
      ({ visit }) => visitOfInvoice(visit, id, areOfOneShipper) ?? [],
    );
    const isAttempt = ({ note }: Visit): boolean => note.outcome === 'attempted';
    const visits = own.toSorted((a, b) => Number(isAttempt(a)) - Number(isAttempt(b)));
    const latest = visits[0]?.invoices[0] ?? planned.get(id);
    if (!latest) return [];
    const wentInParts = latest.isPart || visits.filter(visit => !isAttempt(visit)).length > 1;
    const { returnedAt = null, whole } = standings.get(id) ?? {};
    const invoice = wentInParts ? { ...latest, ...whole } : latest;
    return { letterhead: asOnDayOf(letterhead, visits[0]), invoice, visits, returnedAt };
  });
};
