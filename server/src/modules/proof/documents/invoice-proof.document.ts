import { buffer } from 'node:stream/consumers';
import type { Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type { InvoiceProof } from '../proof.interface';
import { invoiceTitle, printItems } from './goods.document';
import { consigneeFacts, printNote } from './note.document';
import { band, facts, GAP, joined, paragraph } from '../../../shared/paper.util';
import { shareBytes } from './picture.util';
import { loadPictures, printHashes, printPhotos, printStubs } from './pictures.document';
import { newSheet, type Sheet } from './sheet.util';

// Small enough that a month's proofs go to a shipper in one archive.
const MOST_BYTES = 250_000;

const FONTS_AND_TEXT_BYTES = 30_000;
const BYTES_PER_ITEM = 100;
const LEAST_PICTURE_BYTES = 100_000;

const bytesForPictures = ({ visits }: InvoiceProof): number => {
  const itemCount = visits.flatMap(({ invoices }) => invoices.flatMap(({ items }) => items)).length;
  return Math.max(
    MOST_BYTES - FONTS_AND_TEXT_BYTES - itemCount * BYTES_PER_ITEM,
    LEAST_PICTURE_BYTES,
  );
};

const printHeading = (sheet: Sheet, invoice: Invoice): void => {
  const { paper, t, format, taxId } = sheet;
  const { shipper, accessKey, issuedAt, weightKg, volumes } = invoice;
  paragraph(paper.addPage(), 'title', invoiceTitle(sheet, invoice));
  if (accessKey) paragraph(paper, 'small', `${t('accessKey')} ${accessKey}`);
  paper.y += GAP / 2;
  const load = joined(
    weightKg && `${format.number(weightKg)} kg`,
    Boolean(volumes) && t('volumes', { count: volumes }),
  );
  facts(paper, [
    [t('shipper'), shipper && `${shipper.name}\n${taxId(shipper.taxId)}`.trim()],
    [t('value'), `${format.invoiceValue(invoice)}\n${load}`.trim()],
    [t('invoiceDate'), issuedAt && format.day(issuedAt)],
  ]);
  paper.y -= GAP / 2;
};

export const printInvoiceProof = async (proof: InvoiceProof): Promise<Buffer> => {
  const { letterhead, invoice, visits, returnedAt } = proof;
  const sheet = newSheet(letterhead, shareBytes(visits, bytesForPictures(proof)));
  printHeading(sheet, invoice);
  if (returnedAt)
    band(sheet.paper, 'neutral', sheet.t('sentBack', { at: sheet.format.date(returnedAt) }));
  else if (visits.length === 0) band(sheet.paper, 'neutral', sheet.t('noInvoiceRecord'));
  for (const visit of visits) {
    const pictures = await loadPictures(sheet, visit);
    printNote(sheet, visit, pictures, consigneeFacts(sheet, visit));
    if (visit.note.outcome !== 'attempted')
      for (const asSigned of visit.invoices) await printItems(sheet, asSigned);
    printStubs(sheet, pictures);
    printPhotos(sheet, pictures);
  }
  printHashes(sheet, visits);
  sheet.paper.end();
  return buffer(sheet.paper);
};
