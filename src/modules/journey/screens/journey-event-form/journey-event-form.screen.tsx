export const JourneyEventFormScreen = (): null => null;
