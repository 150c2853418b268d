export const withDrivingTicked = (older: object): object => ({ ...older, logsDriving: true });
