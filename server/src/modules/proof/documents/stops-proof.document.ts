import { PassThrough, type Readable } from 'node:stream';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { describeCorrection } from '@haulnote/presentation/corrections/correction-wording.util';
import { statusTones } from '@haulnote/presentation/look/state-tones';
import type { ProofStop, StopsProof, Visit } from '../proof.interface';
import { printInvoice } from './goods.document';
import { consigneeFacts, printNote } from './note.document';
import { band, facts, joined, paragraph, tableRow } from '../../../shared/paper.util';
import { shareBytes } from './picture.util';
import { loadPictures, printHashes, printPhotos, printStubs } from './pictures.document';
import { newSheet, type Sheet } from './sheet.util';

const STOP_COLUMNS = [{ share: 0.07 }, { share: 0.42 }, { share: 0.33 }, { share: 0.18 }] as const;

const INVOICES_LISTED = 12;
const SLOW_READER_PAUSE_MS = 50;

// With its text, the document stays under the 10 MB that any mail server takes.
const PICTURE_BYTES = 8_000_000;
// A very long trip makes a larger file sooner than pictures that show nothing.
const LEAST_PHOTO_BYTES = 7000;

const printVisit = async (sheet: Sheet, stop: ProofStop, visit: Visit): Promise<void> => {
  const pictures = await loadPictures(sheet, visit);
  const isElsewhere =
    visit.customerName !== stop.customerName || visit.addressText !== stop.addressText;
  printNote(sheet, visit, pictures, isElsewhere ? consigneeFacts(sheet, visit) : []);
  if (visit === stop.visits[0] || visit.note.outcome !== 'attempted')
    for (const invoice of visit.invoices) await printInvoice(sheet, invoice);
  printPhotos(sheet, pictures);
  printStubs(sheet, pictures);
};

const printStop = async (sheet: Sheet, stop: ProofStop): Promise<void> => {
  const { paper, t, taxId } = sheet;
  const { customerName, customerTaxId, addressText, visits } = stop;
  paragraph(paper.addPage(), 'title', customerName);
  paragraph(
    paper,
    'body',
    joined(customerTaxId && `${t('document')} ${taxId(customerTaxId)}`, addressText),
  );
  if (visits.length === 0) {
    band(paper, 'neutral', t('noRecord'));
    for (const invoice of stop.invoices) await printInvoice(sheet, invoice);
  }
  for (const visit of visits) await printVisit(sheet, stop, visit);
  printHashes(sheet, visits);
};

/** Numbers alone where the stop's status says it all, and otherwise a line for each invoice. */
const invoiceListOf = ({ term }: Sheet, { invoices, stage }: ProofStop): string => {
  if (stage === 'partial' && invoices.length > 1)
    return invoices
      .map(({ number, outcome }) => joined(number, outcome && term(`status.${outcome}`)))
      .join('\n');
  return invoices
    .slice(0, INVOICES_LISTED + 1)
    .map(({ number }, index) => (index < INVOICES_LISTED ? number : '…'))
    .join(', ');
};

const printCover = async (sheet: Sheet, { trip, stops }: StopsProof): Promise<void> => {
  if (!trip) return;
  const { paper, t, term, ofCorrection, format } = sheet;
  const count = trip.departedCount ?? 0;
  const reading = (at: string | null, km: number | null): string | null =>
    at && `${format.timestamp(at)}\n${format.reading(km)} km`;
  paragraph(paper.addPage(), 'title', `${t('trip')} ${trip.code}`);
  band(
    paper,
    count > 0 && trip.status === 'finished' ? 'occurrence' : statusTones[trip.status],
    joined(term(`status.${trip.status}`), count > 0 ? ofCorrection('departed', { count }) : null),
  );
  facts(paper, [
    [t('driver'), trip.driverName],
    [t('vehicle'), joined(trip.vehicle.plate, trip.vehicle.model)],
  ]);
  facts(paper, [
    [t('started'), reading(trip.startedAt, trip.startOdometer)],
    [t('ended'), reading(trip.endedAt, trip.endOdometer)],
  ]);
  for (const correction of trip.corrections ?? [])
    paragraph(paper, 'body', describeCorrection(correction, { t: ofCorrection, format }));
  tableRow(paper, STOP_COLUMNS, ['#', t('customer'), t('invoices'), t('status')], {
    style: 'small',
  });
  for (const stop of stops) {
    const [sequence, status] =
      stop.tripId === trip.id
        ? [String(stop.sequence), term(`status.${stop.stage}`)]
        : ['—', t('leftTrip')];
    tableRow(paper, STOP_COLUMNS, [
      sequence,
      stop.customerName,
      invoiceListOf(sheet, stop),
      status,
    ]);
    await nextTurn();
  }
};

/** Streams the PDF a stop at a time, no faster than it is read, so a long trip never fills memory. */
export const printStopsProof = (proof: StopsProof): Readable => {
  const visits = proof.stops.flatMap(stop => stop.visits);
  const sheet = newSheet(proof.letterhead, shareBytes(visits, PICTURE_BYTES, LEAST_PHOTO_BYTES));
  const output = sheet.paper.pipe(new PassThrough({ highWaterMark: 4 * 1024 * 1024 }));
  const print = async (): Promise<void> => {
    await printCover(sheet, proof);
    for (const stop of proof.stops) {
      await nextTurn();
      while (output.writableNeedDrain) await sleep(SLOW_READER_PAUSE_MS);
      if (output.destroyed) return;
      await printStop(sheet, stop);
    }
    sheet.paper.end();
  };
  print().catch(error => output.destroy(error));
  return output;
};
