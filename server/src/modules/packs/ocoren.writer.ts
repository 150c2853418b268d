import { issuerTaxIdOf } from '@haulnote/contract/deliveries/access-key.rule';
import type { Shipper } from '@haulnote/contract/deliveries/revision.schema';
import type { MisfitCause } from '@haulnote/contract/packs/pack.schema';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { bareNumberOf } from '../stops';

// PROCEDA OCOREN 3.1: lines of fixed fields, with text in capitals and numbers padded with zeros.

const LINE_LENGTH = 120;
const LINES_PER_DOCUMENT = 5000;

/** `YYYY-MM-DDTHH:mm` on the carrier's clocks. */
type WallTime = string;

export interface OcorenInvoice {
  number: string;
  series: string | null;
  accessKey: string;
  shipperTaxId: string;
}

export interface OcorenOccurrence {
  code: string;
  at: WallTime;
  remark: '00' | '01' | '02';
  text: string;
}

/** Null for text that is too long, or that ASCII cannot spell. */
const textField = (text: string, width: number): string | null => {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replace(/[^!-~\p{L}\p{N}]+/gu, ' ')
    .trim();
  return plain.length <= width && /^[ -~]*$/.test(plain) ? plain.padEnd(width) : null;
};

const numberField = (digits: string, width: number, leastWidth = 1): string | null =>
  new RegExp(`^\\d{${leastWidth},${width}}$`).test(digits) ? digits.padStart(width, '0') : null;

const taxIdField = (taxId: string): string | null =>
  numberField(taxIdentityOf(taxId) ?? '', 14, 14);

/** The CNPJ in an invoice's key, or else its shipper's. Null if the file cannot take it. */
export const issuerField = (accessKey: string, shipperTaxId: string): string | null =>
  taxIdField(issuerTaxIdOf(accessKey) || shipperTaxId);

const partsOf = (at: WallTime): Record<'ddmm' | 'year' | 'hhmm', string> => ({
  ddmm: at.slice(8, 10) + at.slice(5, 7),
  year: at.slice(0, 4),
  hhmm: at.slice(11, 13) + at.slice(14, 16),
});

/** A 342 record, unless one of the fields that identify it does not fit. Nothing is ever cut. */
export const writeOccurrence = (
  carrierTaxId: string,
  { number, series, accessKey, shipperTaxId }: OcorenInvoice,
  { code, at, remark, text }: OcorenOccurrence,
): { line: string | null; misfits: MisfitCause[] } => {
  const issuer = issuerTaxIdOf(accessKey);
  const needed = {
    carrier_tax_id: taxIdField(carrierTaxId),
    shipper_tax_id: issuerField(accessKey, shipperTaxId),
    // An invoice without a series has series 0.
    series: numberField(bareNumberOf(series || (issuer ? accessKey.slice(22, 25) : '0')), 3),
    number: numberField(bareNumberOf(number), 8),
    code: numberField(code, 2, 2),
  };
  // The carrier is not asked for a tax id while no line could be written anyway.
  if (!carrierTaxId && !needed.shipper_tax_id) return { line: null, misfits: ['shipper_tax_id'] };
  const misfits = (Object.keys(needed) as (keyof typeof needed)[]).filter(field => !needed[field]);
  if (misfits.length > 0) return { line: null, misfits };

  const { ddmm, year, hhmm } = partsOf(at);
  const words = textField(text, 70);
  const fields = [
    needed.shipper_tax_id,
    needed.series,
    needed.number,
    needed.code,
    ddmm,
    year,
    hhmm,
    remark,
    words,
  ];
  return { line: `342${fields.join('')}`, misfits: words ? [] : ['text'] };
};

interface OcorenFile {
  carrier: Shipper;
  shipper: Shipper;
  madeAt: WallTime;
  /** Tells apart the files of one minute. */
  sequence: number;
  lines: readonly string[];
}

/** The whole file, and the names for which a tax id had to stand in. */
export const writeOcoren = ({
  carrier,
  shipper,
  madeAt,
  sequence,
  lines,
}: OcorenFile): { text: string; misfitNames: string[] } => {
  const misfitNames = new Set<string>();
  const nameField = ({ name, taxId }: Shipper, width: number): string => {
    const field = textField(name, width);
    if (!field) misfitNames.add(name);
    return field?.trim() ? field : (taxIdField(taxId) ?? '').padEnd(width);
  };
  const { ddmm, year, hhmm } = partsOf(madeAt);
  const records = [
    `000${nameField(carrier, 35)}${nameField(shipper, 35)}${ddmm}${year.slice(2)}${hhmm}OCO${ddmm}${hhmm}${sequence % 10}`,
  ];
  for (let first = 0; first < lines.length; first += LINES_PER_DOCUMENT) {
    records.push(
      `340OCORR${ddmm}${hhmm}${(sequence + first / LINES_PER_DOCUMENT) % 10}`,
      `341${taxIdField(carrier.taxId)}${nameField(carrier, 40)}`,
      ...lines.slice(first, first + LINES_PER_DOCUMENT),
    );
  }
  return {
    text: records.map(record => `${record.padEnd(LINE_LENGTH)}\r\n`).join(''),
    misfitNames: [...misfitNames],
  };
};
