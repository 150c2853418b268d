import { REPORT_FIGURES } from '@haulnote/contract/reports/figure.rule';
import { EntryFilter } from '@haulnote/contract/reports/report.schema';
import * as v from 'valibot';

const { row, reason, set } = EntryFilter.entries;

/** The open figure is in the address, so that Back returns to it from a delivery or a trip. */
export const OpenFigure = v.object({
  figure: v.optional(v.picklist(REPORT_FIGURES)),
  row,
  reason,
  set,
});
export type OpenFigure = v.InferInput<typeof OpenFigure>;

export interface OpensFigures {
  onOpen(figure: OpenFigure): void;
}
