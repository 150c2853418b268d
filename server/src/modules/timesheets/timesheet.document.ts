import { PassThrough, type Readable } from 'node:stream';
import type { Language } from '@haulnote/contract/core/language';
import type { LogbookEvent } from '@haulnote/contract/journey/logbook.schema';
import { isWithin } from '@haulnote/contract/timesheets/month.rule';
import { figuresUnder } from '@haulnote/contract/timesheets/timesheet.rule';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
import { createFormat, LOCALES } from '@haulnote/presentation/text/format';
import { termText } from '@haulnote/presentation/text/term.locales';
import { translator } from '@haulnote/presentation/text/translate';
import {
  createTimesheetFormat,
  describeMethod,
} from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import {
  GAP,
  joined,
  makeRoom,
  MARGIN,
  newPaper,
  paragraph,
  printFrame,
  signatureLines,
  WIDTH,
  write,
} from '../../shared/paper.util';
import { printDays, type Sheet } from './timesheet-table.document';
import { hasHours, type DriverTimesheet, type TimesheetBook } from './timesheets.query';

const gapNotes = ({ t, format }: Sheet, { days }: DriverTimesheet): string[] =>
  [...new Set(days.flatMap(({ gaps }) => gaps))].map(reason => {
    const named = days
      .filter(({ gaps }) => gaps.includes(reason))
      .map(({ day }) => format.day(day));
    return joined(named.join(', '), t(`gap.${reason}`));
  });

/** The driver signs for these too, so each shows what it replaced. */
const correctionNotes = (
  { format }: Sheet,
  { days, logbook: { events } }: DriverTimesheet,
  language: Language,
): string[] => {
  const term = translator(termText, language);
  const words = translator(logbookText, language);
  const nameOf = ({ type, at }: LogbookEvent): string =>
    `${term(`journey.${type}`)} ${format.time(Date.parse(at))}`;
  const dayOf = (event?: LogbookEvent): string | undefined =>
    event && days.find(day => isWithin(Date.parse(event.at), day))?.day;

  return events.flatMap(event => {
    if (!event.correction) return [];
    const { replacesId, isRemoval, authorName, reason } = event.correction;
    const original = events.find(({ id }) => id === replacesId);
    const day = dayOf(event) ?? dayOf(original);
    const change = original ? `${words('replaced')}: ${nameOf(original)}` : words('added');
    const what = isRemoval ? words('removed') : change;
    return day ? joined(format.day(day), nameOf(event), what, `${authorName}: ${reason}`) : [];
  });
};

const printNotes = ({ paper }: Sheet, title: string, notes: readonly string[]): void => {
  if (notes.length === 0) return;
  makeRoom(paper, 30);
  paper.y += GAP / 2;
  paragraph(paper, 'strong', title);
  for (const note of notes) paragraph(paper, 'small', note);
};

const printTimesheet = (
  sheet: Sheet,
  timesheet: DriverTimesheet,
  { company, month }: TimesheetBook,
  language: Language,
): void => {
  const { paper, t, format } = sheet;
  const { driver, workedDays, incompleteDays } = timesheet;
  const oneLine = { width: WIDTH, height: 24, ellipsis: true };
  write(paper.addPage(), { text: driver.name, style: 'title' }, [MARGIN, paper.y], oneLine);
  const licence = driver.licenceNumber && `${t('licence')} ${driver.licenceNumber}`;
  paragraph(
    paper,
    'body',
    joined(format.month(month), licence, `${t('workedDays')}: ${workedDays}`),
  );
  paper.y += GAP / 2;
  printDays(sheet, timesheet);
  paper.y += GAP / 2;
  paragraph(
    paper,
    'small',
    `${describeMethod(sheet.figures, t)} ${t('timeZone', { timeZone: company.timeZone })}`,
  );
  if (timesheet.days.some(day => day.hasInferred))
    paragraph(paper, 'small', `* ${t('partlyInferred')}`);
  printNotes(sheet, t('incompleteDays', { count: incompleteDays }), gapNotes(sheet, timesheet));
  printNotes(sheet, t('corrections'), correctionNotes(sheet, timesheet, language));
  signatureLines(
    paper,
    [driver.name, company.name].map(name => t('signedBy', { name })),
  );
};

async function* everyTimesheet({ page }: TimesheetBook): AsyncGenerator<DriverTimesheet> {
  let after: string | undefined;
  do {
    const { rows, next } = await page(after);
    yield* rows;
    after = next ?? undefined;
  } while (after);
}

/** Each driver's timesheet starts a page. One with no hours is printed only if it was asked for alone. */
export const printTimesheetBook = (
  book: TimesheetBook,
  { language, withEmpty }: { language: Language; withEmpty: boolean },
): Readable => {
  const { company, now } = book;
  const t = translator(timesheetText, language);
  const paper = newPaper({
    lang: LOCALES[language],
    info: { Title: t('one'), Author: company.name, Creator: 'Haulnote' },
  });
  const sheet = {
    paper,
    t,
    format: createTimesheetFormat(language, company.timeZone),
    figures: figuresUnder(company.drivingRules),
  };
  const issued = t('issued', { at: createFormat({ ...company, language }).timestamp(now) });
  // A page that holds only the signatures must still say whose they are.
  let owner = '';
  paper.on('pageAdded', () =>
    printFrame(paper, { carrier: company.name, title: t('one'), footer: [issued, owner] }),
  );

  const print = async (): Promise<void> => {
    for await (const timesheet of everyTimesheet(book)) {
      if (!withEmpty && !hasHours(timesheet)) continue;
      owner = joined(sheet.format.month(book.month), timesheet.driver.name);
      printTimesheet(sheet, timesheet, book, language);
    }
    if (!owner) paragraph(paper.addPage(), 'body', t('nobody'));
    paper.end();
  };
  const output = paper.pipe(new PassThrough());
  print().catch(error => output.destroy(error));
  return output;
};
