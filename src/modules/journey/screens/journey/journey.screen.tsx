export const JourneyScreen = (): null => null;
