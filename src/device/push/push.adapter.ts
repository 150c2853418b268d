import BackgroundFetch from 'react-native-background-fetch';
import { ignore } from '../../core/async.util';
import type { PushService } from '../../core/device.interface';
import { createWakeUps } from './wake-ups.service';

const SHORTEST_INTERVAL_MINUTES = 15;

/** With no push vendor, the system's periodic background fetch is the only wake-up. */
export const createPush = (whenReady: () => Promise<void>): PushService => {
  const { wake, onMessage } = createWakeUps(whenReady);
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
  const run = (taskId: string): Promise<void> => wake().then(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );

  // At every launch, signed in or not: iOS wakes an app less often if it leaves a fetch unanswered.
  // It rejects when the driver has turned background refresh off, and then opening the app syncs.
  const registration = BackgroundFetch.configure(
    {
      minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    finish,
  ).then(ignore, ignore);

  return { onMessage, register: () => registration };
};
