import type { Place } from '@haulnote/contract/core/place.util';
import { useEffect } from 'react';
import { isoNow } from '../../core/clock';
import { useWorkspace } from '../app.context';

export interface Stamp extends Place {
  at: string;
}

/** Gives the time of the tap and the place. GPS starts looking as the form opens, so saving need not wait. */
export const useStamp = (): (() => Promise<Stamp>) => {
  const { clock, position } = useWorkspace();
  useEffect(() => {
    position.current();
  }, [position]);
  return async () => ({ at: isoNow(clock), ...(await position.current()) });
};
