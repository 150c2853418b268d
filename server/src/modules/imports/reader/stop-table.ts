import { IMPORT_FIELDS, type ImportField } from '@haulnote/contract/imports/import.schema';
import type { Source } from '../../intake';
import type { Fields, SheetKind } from './reader.interface';
import type { HeadedTable } from './sheets/table.interface';
import { assignStopFields, variesByItem } from './stop-columns';
import { STOP_TITLES } from './stop-titles';

const NUMBERING: ImportField[] = ['invoiceNumber', 'accessKey', 'reference'];
const OF_ITEM: ImportField[] = ['description', 'quantity', 'unit'];
const OF_INVOICE: ImportField[] = [
  ...OF_ITEM,
  'totalValue',
  'itemValue',
  'issuedAt',
  'series',
  'shipperName',
  'shipperTaxId',
  'weightKg',
  'volumes',
  'remark',
];

const obstacleTo = (field: ImportField, fields: Fields): string | undefined => {
  if (OF_INVOICE.includes(field) && !NUMBERING.some(name => fields.includes(name)))
    return 'no_invoice_column';
  if (field === 'plannedTime' && !fields.includes('plannedStart')) return 'no_date_column';
  if (field === 'itemValue' && fields.includes('totalValue')) return 'invoice_total_wins';
  const hasItems = fields.includes('description') && fields.includes('quantity');
  return OF_ITEM.includes(field) && !hasItems ? 'half_an_item' : undefined;
};

const amountsByItem = (table: HeadedTable, fields: Fields): Source['amountsByItem'] => {
  const measures = (['weightKg', 'volumes'] as const).filter(
    field =>
      STOP_TITLES.wordsOf(table.columns[fields.indexOf(field)]?.title ?? '').includes('item') ||
      variesByItem(table, fields, field),
  );
  return fields.includes('itemValue') && !fields.includes('totalValue')
    ? [...measures, 'totalValue']
    : measures;
};

export const STOP_SHEET: SheetKind = {
  titles: STOP_TITLES,
  fields: IMPORT_FIELDS,
  layoutPrefix: '',
  mainFields: ['addressText'],
  signsOfData: [...NUMBERING, 'customerName', 'description', 'phone', 'postalCode', 'lat'],
  problems: { noRows: 'no_rows', noMainColumn: 'no_address_column' },
  assignFields: assignStopFields,
  obstacleTo,
  lackIn: fields => (fields.includes('customerName') ? undefined : 'no_customer_column'),
  amountsByItem,
};
