import { columnText } from '@haulnote/presentation/imports/column.locales';
import type { Language } from '@haulnote/contract/core/language';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { translator } from '@haulnote/presentation/text/translate';
import type { CellKind, ExportSource } from '../exports';

export type Example = Partial<Record<ImportField, string | ((language: Language) => string)>>;

export type Template = ExportSource<Example>;

const KINDS: Partial<Record<ImportField, CellKind>> = {
  plannedStart: 'time',
  lat: 'number',
  lng: 'number',
  totalValue: 'money',
  issuedAt: 'day',
  weightKg: 'number',
  volumes: 'number',
  quantity: 'number',
  capacityKg: 'number',
};

/** Its columns are those of its first row. */
export const defineTemplate = (name: string, rows: [Example, ...Example[]]): Template => ({
  name,
  columns: language =>
    (Object.keys(rows[0]) as ImportField[]).map(field => ({
      title: translator(columnText, language)(field),
      kind: KINDS[field],
      value: ({ [field]: value }) => (typeof value === 'function' ? value(language) : value),
    })),
  page: async () => ({ rows, next: null }),
});

// The key is in groups, as printed, which no spreadsheet takes for a number.
const EXAMPLE: Example = {
  tripCode: 'R-0001',
  vehiclePlate: 'ABC1D23',
  driver: '',
  plannedStart: '2027-01-18T11:00:00Z',
  customerName: 'ACME',
  taxId: '11.222.333/0001-81',
  phone: '(21) 5555-0100',
  email: 'acme@example.com',
  addressText: 'Rua Álvares de Castro, 100',
  district: 'Centro',
  city: 'Maricá',
  state: 'RJ',
  postalCode: '24900-880',
  lat: '-22.9194',
  lng: '-42.8186',
  reference: 'P-4501',
  window: '08:00-12:00',
  instructions: '',
  shipperName: 'Moinho Aurora',
  shipperTaxId: '58.716.523/0001-19',
  invoiceNumber: '12',
  series: '1',
  accessKey: '3517 0458 7165 2300 0119 5500 1000 0000 1210 0012 3458',
  totalValue: '1250.50',
  issuedAt: '2027-01-15',
  weightKg: '53.3',
  volumes: '7',
  description: 'Chocolate 90 g',
  quantity: '120',
  unit: 'UN',
};

/** One invoice with two items, which shows that a row is an item. */
export const IMPORT_TEMPLATE = defineTemplate('import-template', [
  EXAMPLE,
  { ...EXAMPLE, description: 'Banana', quantity: '42.5', unit: 'KG' },
]);
