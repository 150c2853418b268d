import { useEffect, useReducer } from 'react';
import { every } from '../../core/clock';
import { useWorkspace } from '../app.context';

/** The time, with a new render often enough to keep a display of minutes right. */
export const useNow = (): number => {
  const { clock } = useWorkspace();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => every(clock, 15_000, tick), [clock]);
  return clock.now();
};
