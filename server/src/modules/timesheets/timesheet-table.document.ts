import type { Figure, Timesheet } from '@haulnote/contract/timesheets/timesheet.rule';
import { palette, tones } from '@haulnote/presentation/look/palette';
import type { TranslateOf } from '@haulnote/presentation/text/translate';
import {
  hoursOf,
  remarksOn,
  type TimesheetFormat,
} from '@haulnote/presentation/timesheets/timesheet-wording.util';
import type { timesheetText } from '@haulnote/presentation/timesheets/timesheet.locales';
import { MARGIN, pen, rule, WIDTH, type Paper, type Style } from '../../shared/paper.util';

/** A document that is being drawn, with its words and formats. */
export interface Sheet {
  paper: Paper;
  t: TranslateOf<typeof timesheetText>;
  format: TimesheetFormat;
  figures: readonly Figure[];
}

interface Row {
  title: string;
  /** The start, the end and each figure. */
  cells: string[];
  remark?: string;
  style: Style;
  fill?: string;
}

const ROW_HEIGHT = 14.5;
const CELLS_LEFT = 38;
const CELLS_RIGHT = 452;
const REMARK_LEFT = 460;
const LEAST_CELL_WIDTH = 27;

/** Each column is as wide as its heading in this language, and they share the room that is left. */
const rightEdgesOf = (paper: Paper, headings: readonly string[]): number[] => {
  const widths = headings.map(text =>
    Math.max(LEAST_CELL_WIDTH, pen(paper, 'small').widthOfString(text)),
  );
  const spare = widths.reduce((room, width) => room - width, CELLS_RIGHT - CELLS_LEFT);
  let edge = CELLS_LEFT;
  return widths.map(width => (edge += width + spare / widths.length));
};

// No cell wraps, so each is placed directly: laying out 25,000 of them would take most of the time.
const printRow = (
  paper: Paper,
  rightEdges: readonly number[],
  { title, cells, remark, style, fill }: Row,
): void => {
  const top = paper.y;
  const put = (text: string, left: number): Paper =>
    paper.text(text, MARGIN + left, top + ROW_HEIGHT - 4, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
  if (fill) paper.rect(MARGIN, top + 1, WIDTH, ROW_HEIGHT - 1).fill(fill);
  pen(paper, style);
  put(title, 3);
  rightEdges.forEach((right, index) => {
    const text = cells[index];
    if (text) put(text, right - paper.widthOfString(text));
  });
  pen(paper, 'small', palette.text);
  if (remark) put(remark, REMARK_LEFT);
  paper.y = top + ROW_HEIGHT;
  rule(paper);
};

export const printDays = (
  { paper, t, format, figures }: Sheet,
  { days, minutes }: Timesheet,
): void => {
  const headings = (['start', 'end', ...figures] as const).map(key => t(key));
  const edges = rightEdgesOf(paper, headings);
  printRow(paper, edges, {
    title: t('day'),
    cells: headings,
    style: 'small',
  });
  for (const day of days)
    printRow(paper, edges, {
      title: format.day(day.day) + (day.hasInferred ? '*' : ''),
      cells: [
        ...format.workTimes(day),
        ...figures.map(figure => (day.minutes[figure] > 0 ? hoursOf(day.minutes[figure]) : '')),
      ],
      remark: remarksOn(day, t)[0]?.label,
      style: 'body',
      fill: day.gaps.length > 0 ? tones.unsent.tint : undefined,
    });
  printRow(paper, edges, {
    title: t('total'),
    cells: ['', '', ...figures.map(figure => hoursOf(minutes[figure]))],
    style: 'strong',
    fill: palette.well,
  });
};
