import { SILENCE_MINUTES } from '@haulnote/contract/locations/location.rule';
import { minutesSince } from '../../shared/hooks/now.hook';

export const isSilent = (at: string, now: number): boolean =>
  minutesSince(at, now) > SILENCE_MINUTES;
