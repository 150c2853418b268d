import type { Unsubscribe } from '../../core/device.interface';
import type { Feature } from '../../session/workspace';

/** A driver saves and goes straight to the navigation app, where iOS would suspend the upload. */
export const finishSendingFeature: Feature = ({ device: { keepAlive, foreground }, store }) => {
  let release: Unsubscribe | null = null;

  const letGo = (): void => {
    release?.();
    release = null;
  };
  const followSending = (): void => {
    if (store.getState().status.sendingIds.length === 0) letGo();
    else release ??= keepAlive.delaySuspension();
  };
  // The time may have run out while the driver was away.
  const renewOnReturn = (isForeground: boolean): void => {
    if (!isForeground) return;
    letGo();
    followSending();
  };

  const stops = [store.subscribe(followSending), foreground.subscribe(renewOnReturn), letGo];
  return () => stops.forEach(stop => stop());
};
