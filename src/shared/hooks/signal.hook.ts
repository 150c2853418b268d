import { useSyncExternalStore } from 'react';
import type { Signal } from '../../core/device.interface';

export const useSignal = (signal: Signal): boolean =>
  useSyncExternalStore(signal.subscribe, signal.get);
