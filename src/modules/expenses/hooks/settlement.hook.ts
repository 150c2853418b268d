import { isUnknown } from '@haulnote/contract/core/unknown-value';
import {
  settle,
  type SettledTrip,
  type Settlement,
} from '@haulnote/contract/settlement/settlement.rule';
import type { Expense } from '@haulnote/contract/expenses/expense.schema';
import { useMemo } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { useCurrency } from '../../../shared/i18n/text.hook';

const cannotBeSettled = ({ paidBy, reviewStatus }: Expense): boolean =>
  isUnknown(paidBy) || isUnknown(reviewStatus);

export const useSettlement = (trip: SettledTrip): Settlement & { isBalanceUnknown: boolean } => {
  const { driverId } = useWorkspace();
  const currency = useCurrency();
  return useMemo(() => {
    const settlement = settle(trip, driverId, currency);
    return { ...settlement, isBalanceUnknown: settlement.expenses.some(cannotBeSettled) };
  }, [trip, driverId, currency]);
};
