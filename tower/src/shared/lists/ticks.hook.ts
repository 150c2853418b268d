import { useState } from 'react';
import { useLocation } from 'react-router';

/** The ids of a list's ticked rows. Another filter or page starts with none. */
export const useTicks = (): [ids: string[], setIds: (ids: string[]) => void] => {
  const { search } = useLocation();
  const [ticks, setTicks] = useState({ search, ids: [] as string[] });
  if (ticks.search !== search) setTicks({ search, ids: [] });
  return [ticks.ids, ids => setTicks({ search, ids })];
};
