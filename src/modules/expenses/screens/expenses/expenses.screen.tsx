export const ExpensesScreen = (): null => null;
