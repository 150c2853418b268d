import NetInfo from '@react-native-community/netinfo';
import { ignore } from '../core/async.util';
import type { Signal } from '../core/device.interface';
import { createSignal } from '../core/signal.util';
import { foreground } from './foreground.adapter';

const signal = createSignal(true);

// The library's probe would poll Google. Our own requests show whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => signal.set(isConnected !== false));

/** iOS tells a suspended app of no change, so it must ask when it wakes. */
export const refreshOnline = (): Promise<void> => NetInfo.refresh().then(ignore, ignore);

foreground.subscribe(refreshOnline);

export const online: Signal = signal;
