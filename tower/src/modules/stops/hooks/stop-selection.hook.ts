import { useMemo, useState } from 'react';

export interface StopSelection {
  /** In the order of the stops given. */
  ids: string[];
  has(id: string): boolean;
  set(ids: readonly string[], isSelected: boolean): void;
  clear(): void;
}

/** Which of these stops are ticked. One that leaves the list leaves the selection too. */
export const useStopSelection = (stops: readonly { id: string }[]): StopSelection => {
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  return useMemo(
    () => ({
      ids: stops.map(({ id }) => id).filter(id => ticked.has(id)),
      has: id => ticked.has(id),
      set: (ids, isSelected) =>
        setTicked(before => {
          const after = new Set(before);
          ids.forEach(id => (isSelected ? after.add(id) : after.delete(id)));
          return after;
        }),
      clear: () => setTicked(new Set()),
    }),
    [stops, ticked],
  );
};
