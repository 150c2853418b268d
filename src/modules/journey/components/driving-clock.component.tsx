export const DrivingClock = (): null => null;
