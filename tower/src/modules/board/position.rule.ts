import { SILENCE_MINUTES } from '@haulnote/contract/locations/location.rule';

export const minutesSince = (at: string, now: number): number => (now - Date.parse(at)) / 60_000;

export const isSilent = (at: string, now: number): boolean =>
  minutesSince(at, now) > SILENCE_MINUTES;
