import type { Doubt, TripSpan } from '@haulnote/contract/expenses/doubt.rule';
import type { ExpenseFacts } from '@haulnote/contract/expenses/expense.schema';
import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { expenseText } from './expense.locales';

export interface DoubtedExpense {
  facts: ExpenseFacts;
  trip: Partial<TripSpan>;
  doubts: Doubt[];
}

/** The question that the phone and the Tower both ask. */
export const describeDoubts = (
  { facts, trip, doubts }: DoubtedExpense,
  t: TranslateOf<typeof expenseText>,
  format: Format,
): string => {
  const sentences: Record<Doubt, string> = {
    date: t('doubt.date', { date: format.day(facts.date) }),
    odometer: t(trip.endOdometer ? 'doubt.odometerOfEnded' : 'doubt.odometer', {
      km: format.number(facts.odometer ?? 0),
      start: format.number(trip.startOdometer ?? 0),
      end: format.number(trip.endOdometer ?? 0),
    }),
  };
  return doubts.map(doubt => sentences[doubt]).join(' ');
};
