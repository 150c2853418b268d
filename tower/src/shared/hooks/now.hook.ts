import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { serverNow } from '../../core/server-clock';

const TICK_MS = 15_000;

/** The server's time, often enough for ages in minutes. */
export const useNow = (): number => {
  const [now, setNow] = useState(serverNow);
  useInterval(() => setNow(serverNow()), TICK_MS, { autoInvoke: true });
  return now;
};

export const minutesSince = (at: string, now: number): number => (now - Date.parse(at)) / 60_000;
