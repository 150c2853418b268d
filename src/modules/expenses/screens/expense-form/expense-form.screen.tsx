export const ExpenseFormScreen = (): null => null;
