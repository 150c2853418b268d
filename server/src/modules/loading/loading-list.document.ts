import { PassThrough, type Readable } from 'node:stream';
import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import { stopsToLoad, totalOf, type Total } from '@haulnote/contract/loading/load.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { loadingText } from '@haulnote/presentation/loading/loading.locales';
import { palette } from '@haulnote/presentation/look/palette';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import {
  createFormat,
  LOCALES,
  type Format,
  type FormatSettings,
} from '@haulnote/presentation/text/format';
import { translator, type TranslateOf } from '@haulnote/presentation/text/translate';
import {
  facts,
  GAP,
  heightOfRow,
  joined,
  MARGIN,
  newPaper,
  paragraph,
  printFrame,
  roomLeft,
  row,
  rule,
  signatureLines,
  tableRow,
  WIDTH,
  type Cell,
  type Paper,
} from '../../shared/paper.util';

interface Sheet {
  paper: Paper;
  t: TranslateOf<typeof loadingText>;
  stopWords: TranslateOf<typeof stopText>;
  format: Format;
}

const COLUMNS: Omit<Cell, 'text'>[] = [
  { share: 0.08, style: 'strong' },
  { share: 0.37 },
  { share: 0.15, style: 'strong' },
  { share: 0.13, align: 'right' },
  { share: 0.17, align: 'right' },
  { share: 0.1, align: 'right' },
];
const BOX = 11;

const writtenFigure = ({ t, format }: Sheet, { sum, unknownCount }: Total): string => {
  if (sum === null) return t('unknown');
  const figure = format.number(sum, 3);
  return unknownCount > 0 ? t('atLeast', { figure }) : figure;
};

const figuresOf = (sheet: Sheet, stops: readonly Pick<Delivery, 'invoices'>[]): string[] =>
  (['volumes', 'weightKg'] as const).map(figure => writtenFigure(sheet, totalOf(stops, figure)));

const printHeadings = ({ paper, t, stopWords }: Sheet): void =>
  tableRow(
    paper,
    COLUMNS,
    [
      t('stop'),
      stopWords('customer'),
      t('invoice'),
      t('volumes'),
      `${t('weight')} (kg)`,
      t('loaded'),
    ],
    { style: 'small' },
  );

const printLine = (sheet: Sheet, stop: Delivery, invoice: Invoice | undefined): void => {
  const { paper, t } = sheet;
  const { sequence, customer, addressParts } = stop;
  const name = [
    String(sequence),
    joined(customer.name, addressParts?.district ?? addressParts?.city),
  ];
  const goods = invoice
    ? [invoice.number, ...figuresOf(sheet, [{ invoices: [invoice] }])]
    : [t('noInvoice')];
  const cellsOf = (texts: string[]): Cell[] =>
    COLUMNS.map((column, index) => ({ ...column, text: texts[index] ?? '' }));

  const named = cellsOf([...name, ...goods]);
  const startsPage = heightOfRow(paper, named) > roomLeft(paper);
  if (startsPage) {
    paper.addPage();
    printHeadings(sheet);
  }
  paper.rect(MARGIN + WIDTH - BOX, paper.y + 4, BOX, BOX).stroke(palette.text);
  row(paper, startsPage || invoice === stop.invoices[0] ? named : cellsOf(['', '', ...goods]));
};

/** What the totals leave out, and what the loader must not miss. */
const remarksOn = ({ t }: Sheet, trip: Trip, stops: readonly Delivery[]): string[] => {
  const invoiced = stops.filter(({ invoices }) => invoices.length > 0);
  const weight = totalOf(invoiced, 'weightKg');
  const counts = [
    ['noWeight', weight.unknownCount],
    ['noVolumes', totalOf(invoiced, 'volumes').unknownCount],
    ['bareStops', stops.length - invoiced.length],
  ] as const;
  return [
    ...((weight.sum ?? 0) > trip.vehicle.capacityKg ? [t('overload')] : []),
    ...counts.flatMap(([remark, count]) => (count > 0 ? t(remark, { count }) : [])),
    ...trip.deliveries
      .filter(stop => stageOf(stop) === 'late_note')
      .map(({ sequence, customer: { name } }) => t('lateNote', { sequence, name })),
  ];
};

const printGoods = (sheet: Sheet, stops: readonly Delivery[]): void => {
  const { paper, t, stopWords } = sheet;
  paragraph(paper, 'body', t('order')).y += GAP / 2;
  printHeadings(sheet);
  for (const stop of stops) {
    if (stop.invoices.length === 0) printLine(sheet, stop, undefined);
    for (const invoice of stop.invoices) printLine(sheet, stop, invoice);
    rule(paper);
  }
  tableRow(paper, COLUMNS, ['', t('total'), '', ...figuresOf(sheet, stops)], { style: 'strong' });
  signatureLines(paper, [t('loadedBy'), stopWords('driver')]);
};

const printTrip = (sheet: Sheet, trip: Trip): void => {
  const { paper, t, stopWords, format } = sheet;
  const stops = isOpen(trip) ? stopsToLoad(trip) : [];
  paragraph(paper.addPage(), 'title', joined(trip.vehiclePlate, trip.code)).y += GAP / 2;
  facts(paper, [
    [
      stopWords('plannedStart'),
      joined(format.date(trip.plannedStart), format.time(trip.plannedStart)),
    ],
    [t('vehicle'), joined(trip.vehicle.model, `${format.number(trip.vehicle.capacityKg)} kg`)],
    [stopWords('driver'), trip.driverName ?? '—'],
    [t('stops'), String(stops.length)],
    [stopWords('invoices'), String(stops.flatMap(({ invoices }) => invoices).length)],
    [`${t('weight')} (kg)`, stops.length > 0 && writtenFigure(sheet, totalOf(stops, 'weightKg'))],
  ]);
  for (const remark of remarksOn(sheet, trip, stops)) paragraph(paper, 'strong', remark);
  if (stops.length > 0) printGoods(sheet, stops);
  else paragraph(paper, 'body', t('nothing'));
};

/** Each trip starts a page. */
export const printLoadingLists = (
  trips: readonly Trip[],
  company: FormatSettings & { name: string },
): Readable => {
  const { language, name: carrier } = company;
  const t = translator(loadingText, language);
  const paper = newPaper({
    lang: LOCALES[language],
    info: { Title: t('list'), Author: carrier, Creator: 'Haulnote' },
  });
  const sheet = {
    paper,
    t,
    stopWords: translator(stopText, language),
    format: createFormat(company),
  };
  const printed = t('printed', { at: sheet.format.timestamp(Date.now()) });

  for (const trip of trips) {
    let page = 0;
    const frame = (): void =>
      printFrame(paper, {
        carrier,
        title: t('list'),
        footer: [printed, joined(trip.vehiclePlate, trip.code, String(++page))],
      });
    paper.on('pageAdded', frame);
    printTrip(sheet, trip);
    paper.removeListener('pageAdded', frame);
  }
  paper.end();
  return paper.pipe(new PassThrough());
};
