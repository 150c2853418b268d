import { AppState } from 'react-native';
import type { Signal } from '../core/device.interface';
import { createSignal } from '../core/signal.util';

const signal = createSignal(AppState.currentState === 'active');

AppState.addEventListener('change', state => {
  // iOS is inactive under a system prompt, and on its way both in and out.
  if (state !== 'inactive') signal.set(state === 'active');
});

export const foreground: Signal = signal;
