import { isLocated, type Point } from '@haulnote/contract/core/place.util';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { every } from '../../../core/clock';
import { useApp, useWorkspace } from '../../../shared/app.context';
import { useSignal } from '../../../shared/hooks/signal.hook';

const REFRESH_MS = 10_000;

/** Follows the driver, and lets the GPS rest whenever the screen is out of sight. */
export const useDriverPosition = (isAllowed: boolean): Point | null => {
  const { position, clock } = useWorkspace();
  const isForeground = useSignal(useApp().device.foreground);
  const isFollowing = useIsFocused() && isForeground && isAllowed;
  const [point, setPoint] = useState<Point | null>(null);

  useEffect(() => {
    if (!isFollowing) return;
    const refresh = async (): Promise<void> => {
      const place = await position.current(REFRESH_MS);
      setPoint(isLocated(place) ? place : null);
    };
    refresh();
    return every(clock, REFRESH_MS, refresh);
  }, [clock, isFollowing, position]);

  return isAllowed ? point : null;
};
