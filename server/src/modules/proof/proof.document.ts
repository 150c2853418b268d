import { PassThrough, type Readable } from 'node:stream';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { statusTones } from '@haulnote/presentation/look/state-tones';
import { palette, tones } from '@haulnote/presentation/look/palette';
import { resolvingNoteOf, stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import { LOCALES } from '@haulnote/presentation/text/format';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { joined, printNote } from './note.document';
import {
  band,
  facts,
  GAP,
  makeRoom,
  MARGIN,
  newPaper,
  paragraph,
  pen,
  row,
  rule,
  WIDTH,
  type Cell,
  type Paper,
} from './paper.util';
import type { Proof } from './proof.query';

const ITEM_COLUMNS = [
  { share: 0.62 },
  { share: 0.19, align: 'right' },
  { share: 0.19, align: 'right' },
] as const;

const STOP_COLUMNS = [{ share: 0.07 }, { share: 0.47 }, { share: 0.28 }, { share: 0.18 }] as const;

const INVOICES_LISTED = 12;
const SLOW_READER_PAUSE_MS = 50;

const tableRow = (
  paper: Paper,
  columns: readonly Omit<Cell, 'text'>[],
  texts: string[],
  look: Partial<Cell> = {},
): void => {
  row(
    paper,
    columns.map((column, index) => ({ ...column, ...look, text: texts[index] ?? '' })),
  );
  rule(paper);
};

const framePages = (paper: Paper, { carrier, t, format }: Proof): void => {
  const issued = t('issued', { at: format.timestamp(Date.now()) });
  const oneLine = { width: WIDTH, height: 16, ellipsis: true };
  let page = 0;
  paper.on('pageAdded', () => {
    const { height, margins } = paper.page;
    pen(paper, 'heading').text(carrier, MARGIN, 38, { ...oneLine, width: WIDTH * 0.68 });
    pen(paper, 'heading', palette.link).text(t('title'), MARGIN, 38, {
      ...oneLine,
      align: 'right',
    });
    rule(paper, 60);
    pen(paper, 'small')
      .text(issued, MARGIN, height - 42, oneLine)
      .text(t('page', { page: ++page }), MARGIN, height - 42, { ...oneLine, align: 'right' });
    // A long paragraph carries on from here.
    pen(paper, 'body').y = margins.top;
  });
};

const printInvoice = async (
  paper: Paper,
  { t, format }: Proof,
  invoice: Invoice,
): Promise<void> => {
  makeRoom(paper, 90);
  paper.y += GAP;
  const title = joined(
    t('invoice', { number: invoice.number }),
    invoice.issuedAt && format.day(invoice.issuedAt),
  );
  row(
    paper,
    [
      { text: title, share: 0.7, style: 'heading' },
      { text: format.money(invoice.totalValue), share: 0.3, style: 'heading', align: 'right' },
    ],
    1,
  );
  if (invoice.accessKey) paragraph(paper, 'small', `${t('accessKey')} ${invoice.accessKey}`);
  if (invoice.items.length > 0)
    tableRow(paper, ITEM_COLUMNS, [t('item'), t('quantity'), t('delivered')], { style: 'small' });
  for (const { description, quantity, unit, deliveredQuantity } of invoice.items) {
    const amounts = [quantity, deliveredQuantity].map(amount =>
      amount === null ? '—' : `${format.number(amount)} ${unit}`,
    );
    const isShort = Number(deliveredQuantity ?? quantity) < Number(quantity);
    tableRow(
      paper,
      ITEM_COLUMNS,
      [description, ...amounts],
      isShort ? { style: 'strong', colour: tones.occurrence.ink } : {},
    );
    await nextTurn();
  }
};

/** A resolved stop keeps the customer as named when it was recorded. */
const customerOf = (delivery: Delivery, { names }: Proof): { name: string; taxId: string } => {
  const recorded = names.get(resolvingNoteOf(delivery)?.id ?? '');
  return recorded ? { name: recorded.customer, taxId: recorded.taxId } : delivery.customer;
};

const printDelivery = async (paper: Paper, proof: Proof, delivery: Delivery): Promise<void> => {
  const { t } = proof;
  const { notes } = delivery;
  const standing = resolvingNoteOf(delivery);
  const { name, taxId } = customerOf(delivery, proof);
  paragraph(paper.addPage(), 'title', name);
  paragraph(paper, 'body', joined(taxId && `${t('document')} ${taxId}`, delivery.addressText));
  if (notes.length === 0) band(paper, 'neutral', t('noRecord'));
  for (const note of notes.toSorted((a, b) => Number(b === standing) - Number(a === standing)))
    await printNote(paper, proof, note);
  for (const invoice of delivery.invoices) await printInvoice(paper, proof, invoice);
};

const printCover = async (paper: Paper, proof: Proof, trip: Trip): Promise<void> => {
  const { t, term, format } = proof;
  const reading = (at: string | null, km: number | null): string | null =>
    at && `${format.timestamp(at)}\n${format.number(km ?? 0)} km`;
  paragraph(paper.addPage(), 'title', `${t('trip')} ${trip.code}`);
  band(paper, statusTones[trip.status], term(`status.${trip.status}`));
  facts(paper, [
    [t('driver'), trip.driverName],
    [t('vehicle'), joined(trip.vehicle.plate, trip.vehicle.model)],
  ]);
  facts(paper, [
    [t('started'), reading(trip.startedAt, trip.startOdometer)],
    [t('ended'), reading(trip.endedAt, trip.endOdometer)],
  ]);
  tableRow(paper, STOP_COLUMNS, ['#', t('customer'), t('invoices'), t('status')], {
    style: 'small',
  });
  for (const delivery of trip.deliveries) {
    const numbers = delivery.invoices
      .slice(0, INVOICES_LISTED + 1)
      .map(({ number }, index) => (index < INVOICES_LISTED ? number : '…'));
    const [sequence, status] =
      delivery.tripId === trip.id
        ? [String(delivery.sequence), term(`status.${stageOf(delivery)}`)]
        : ['—', t('leftTrip')];
    tableRow(paper, STOP_COLUMNS, [
      sequence,
      customerOf(delivery, proof).name,
      numbers.join(', '),
      status,
    ]);
    await nextTurn();
  }
};

/** Streams the PDF a stop at a time, no faster than it is read, so a long trip never fills memory. */
export const printProof = (proof: Proof, trip?: Trip): Readable => {
  const paper = newPaper({
    lang: LOCALES[proof.language],
    info: { Title: proof.t('title'), Author: proof.carrier, Creator: 'Haulnote' },
  });
  const output = paper.pipe(new PassThrough({ highWaterMark: 4 * 1024 * 1024 }));
  const print = async (): Promise<void> => {
    framePages(paper, proof);
    if (trip) await printCover(paper, proof, trip);
    for (const delivery of proof.deliveries) {
      await nextTurn();
      while (output.writableNeedDrain) await sleep(SLOW_READER_PAUSE_MS);
      if (output.destroyed) return;
      await printDelivery(paper, proof, delivery);
    }
    paper.end();
  };
  print().catch(error => output.destroy(error));
  return output;
};
