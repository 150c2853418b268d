import { useEffect, useId, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const heights = new Map<string, number>();
const listeners = new Set<() => void>();

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const setHeight = (id: string, height: number): void => {
  if (height > 0) heights.set(id, height);
  else heights.delete(id);
  listeners.forEach(listener => listener());
};

/** The `onLayout` of a bar at the foot of a screen, which toasts then stay above. */
export const useFooterLayout = (): ((event: LayoutChangeEvent) => void) => {
  const id = useId();
  useEffect(() => () => setHeight(id, 0), [id]);
  return ({ nativeEvent }) => setHeight(id, nativeEvent.layout.height);
};

/** The tallest footer among the open screens. */
export const useFooterHeight = (): number =>
  useSyncExternalStore(subscribe, () => Math.max(0, ...heights.values()));
