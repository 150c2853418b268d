import { useEffect, useEffectEvent } from 'react';
import type { Location } from 'react-router';

interface Work {
  isUnsaved(): boolean;
  filter?: string;
}

const mounted = new Set<Work>();

/** Has the browser ask before a reload or the tab's closing, whenever `isUnsaved` says so. */
export const askBeforeUnload = (isUnsaved: () => boolean): void =>
  addEventListener('beforeunload', event => {
    if (isUnsaved()) event.preventDefault();
  });

askBeforeUnload(() => [...mounted].some(work => work.isUnsaved()));

export const wouldLoseWork = (from: Location, to: Location): boolean =>
  [...mounted].some(({ isUnsaved, filter = '' }) => {
    const [before, after] = [from, to].map(({ search }) => new URLSearchParams(search).get(filter));
    return (from.pathname !== to.pathname || before !== after) && isUnsaved();
  });

/**
 * Asks before the page is left, reloaded or closed. Every `useApiForm` does this by itself.
 * `filter` names a filter in the address whose change loses the work too.
 */
export const useUnsavedWork = (isUnsaved: () => boolean, filter?: string): void => {
  const isUnsavedNow = useEffectEvent(isUnsaved);
  useEffect(() => {
    const work = { isUnsaved: () => isUnsavedNow(), filter };
    mounted.add(work);
    return () => {
      mounted.delete(work);
    };
  }, [filter]);
};
