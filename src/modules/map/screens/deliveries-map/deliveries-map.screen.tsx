export const DeliveriesMapScreen = (): null => null;
