import { useEffect, useEffectEvent } from 'react';
import type { Location } from 'react-router';

interface Work {
  isUnsaved(): boolean;
  outlivesPage: boolean;
}

const mounted = new Set<Work>();

const checks: (() => boolean)[] = [];

/** Asks before a reload, the tab's closing or a sign-out, whenever `isUnsaved` says so. */
export const askBeforeUnload = (isUnsaved: () => boolean): void => {
  checks.push(isUnsaved);
};

export const hasUnsavedWork = (): boolean => checks.some(isUnsaved => isUnsaved());

addEventListener('beforeunload', event => {
  if (hasUnsavedWork()) event.preventDefault();
});

askBeforeUnload(() => [...mounted].some(work => work.isUnsaved()));

export const wouldLoseWork = (from: Location, to: Location): boolean =>
  from.pathname !== to.pathname &&
  [...mounted].some(work => !work.outlivesPage && work.isUnsaved());

/**
 * Asks before the page is left, reloaded or closed. Every `useApiForm` does this by itself.
 * Work that `outlivesPage` is lost only with the tab, so leaving the page asks nothing.
 */
export const useUnsavedWork = (isUnsaved: () => boolean, { outlivesPage = false } = {}): void => {
  const isUnsavedNow = useEffectEvent(isUnsaved);
  useEffect(() => {
    const work = { isUnsaved: () => isUnsavedNow(), outlivesPage };
    mounted.add(work);
    return () => {
      mounted.delete(work);
    };
  }, [outlivesPage]);
};
