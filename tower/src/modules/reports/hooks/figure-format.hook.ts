import {
  FIGURE_RULES,
  valueOf,
  type FigureRule,
  type ReportFigure,
  type Sums,
} from '@haulnote/contract/reports/figure.rule';
import { useFormat } from '../../../shared/i18n/text.hook';

/** Writes a figure with its unit, or a dash where there is none. */
export const useFigureFormat = (): ((figure: ReportFigure, sums: Sums) => string) => {
  const { number, money } = useFormat();
  const writers: Record<FigureRule['unit'], (value: number) => string> = {
    count: number,
    percent: value => `${number(value)}%`,
    money: value => money(String(value)),
    minutes: value => `${number(value)} min`,
    km: value => `${number(value)} km`,
    kmPerLitre: value => `${number(value)} km/L`,
  };
  return (figure, sums) => {
    const value = valueOf(figure, sums);
    return value === null ? '—' : writers[FIGURE_RULES[figure].unit](value);
  };
};
