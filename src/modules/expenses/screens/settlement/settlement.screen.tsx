export const SettlementScreen = (): null => null;
