import { EXPENSE_CATEGORIES, NewExpense, PAYERS } from '@haulnote/contract/expenses/expense.schema';
import type { SimulatedKind } from '../record-kinds';

const fillInForm = ({ at, values }) => {
  const { pick, maybe, decimal } = values;
  const category = pick(['fuel', pick(EXPENSE_CATEGORIES)]);
  return {
    category,
    amount: decimal(1, 700, 2),
    currency: pick(['BRL', 'USD', 'EUR']),
    date: values.pastInstant().slice(0, 10),
    litres: category === 'fuel' ? decimal(5, 300, 3) : null,
    odometer: category === 'fuel' ? values.odometer() : null,
    note: maybe(values.text),
    paidBy: pick(PAYERS),
    createdAt: at,
  };
};

export const kind: SimulatedKind = {
  name: 'expense',
  schema: NewExpense,
  moves: turn => {
    const { trip, values, keepFile, findEditable, save, replace, discard } = turn;
    const receipt = () => values.maybe(keepFile);
    const unsent = findEditable('expense');
    return [
      trip && {
        weight: 17,
        make: async () => save('expense', trip, fillInForm(turn), await receipt()),
      },
      unsent && {
        weight: 25,
        make: async () => replace(unsent, fillInForm(turn), await receipt()),
      },
      unsent && { weight: 14, make: () => discard(unsent) },
    ];
  },
  sentWith: ({ file }) => ({ receiptKey: file?.id ?? null }),
  read: ({ trips }) => trips.flatMap(({ expenses }) => expenses),
};
