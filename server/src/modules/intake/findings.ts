import { findingText } from '@haulnote/presentation/imports/finding.locales';
import type { Finding, ImportField } from '@haulnote/contract/imports/import.schema';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import type { Origin } from './intake.interface';

const LONGEST_QUOTE = 80;

type Report = (problem: string, origin: Origin, field?: ImportField, value?: string) => void;

/** An error stops the whole import. A warning only tells. */
export interface Findings {
  errors: Finding[];
  warnings: Finding[];
  error: Report;
  warn: Report;
}

export const wholeFile = (file: string, row: number | null = null): Origin => ({
  source: { file, columns: {} },
  row,
});

const reportTo = (list: Finding[]): Report => {
  // The items of an XML invoice share its line, and would each repeat what is wrong with it.
  const told = new Set<string>();
  return (problem, { source, row }, field, given) => {
    const column = (field && source.columns[field]) ?? null;
    const finding = {
      problem,
      file: source.file,
      row,
      column,
      value: given?.slice(0, LONGEST_QUOTE) || null,
    };
    const key = Object.values(finding).join('\n');
    if (!told.has(key)) list.push(finding);
    told.add(key);
  };
};

export const createFindings = (): Findings => {
  const errors: Finding[] = [];
  const warnings: Finding[] = [];
  return { errors, warnings, error: reportTo(errors), warn: reportTo(warnings) };
};

/** For programs, which get English. */
export const explainProblem = (problem: string): { code: string; message: string } => ({
  code: problem.replace(/:.*/, ''),
  message: `${describeProblem(problem, findingText, 'en')}.`,
});
