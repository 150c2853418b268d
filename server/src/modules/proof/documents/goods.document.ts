import { setImmediate as nextTurn } from 'node:timers/promises';
import { describeGoodsValue } from '@haulnote/presentation/text/goods-value.util';
import type { Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import { tones } from '@haulnote/presentation/look/palette';
import { statusTones } from '@haulnote/presentation/look/state-tones';
import { GAP, joined, makeRoom, paragraph, row, tableRow } from '../../../shared/paper.util';
import type { Sheet } from './sheet.util';

const ITEM_COLUMNS = [
  { share: 0.62 },
  { share: 0.19, align: 'right' },
  { share: 0.19, align: 'right' },
] as const;

export const invoiceTitle = ({ t }: Sheet, { number, series }: Invoice): string =>
  joined(t('invoice', { number }), series && t('series', { series }));

export const printItems = async (
  { paper, t, format }: Sheet,
  { items }: Invoice,
): Promise<void> => {
  if (items.length === 0) return;
  makeRoom(paper, 40);
  tableRow(paper, ITEM_COLUMNS, [t('item'), t('quantity'), t('delivered')], { style: 'small' });
  for (const { description, quantity, unit, deliveredQuantity } of items) {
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

/** One of a stop's invoices, with its own result. */
export const printInvoice = async (sheet: Sheet, invoice: Invoice): Promise<void> => {
  const { paper, t, term, format, taxId } = sheet;
  const { outcome, shipper, issuedAt, accessKey, occurrenceCode, occurrenceLabel } = invoice;
  makeRoom(paper, 110);
  paper.y += GAP;
  row(
    paper,
    [
      { text: invoiceTitle(sheet, invoice), share: 0.7, style: 'heading' },
      {
        text: outcome ? term(`status.${outcome}`) : '',
        share: 0.3,
        style: 'heading',
        colour: tones[statusTones[outcome ?? 'pending']].ink,
        align: 'right',
      },
    ],
    1,
  );
  const origin = joined(
    shipper?.name,
    shipper && taxId(shipper.taxId),
    issuedAt && format.day(issuedAt),
    describeGoodsValue(invoice, term, format),
  );
  paragraph(paper, 'body', origin);
  if (accessKey) paragraph(paper, 'small', `${t('accessKey')} ${accessKey}`);
  if (occurrenceCode) paragraph(paper, 'strong', joined(occurrenceCode, occurrenceLabel));
  await printItems(sheet, invoice);
};
