import { translator } from '@haulnote/presentation/text/translate';
import { coalesced, ignore } from '../../core/async.util';
import type { Feature } from '../../session/workspace';
import { selectActiveTrip } from '../catalog';
import { backgroundText } from './background.locales';

/** Keeps chat and uploads running behind other apps for as long as a trip is in progress. */
export const keepAliveFeature: Feature = ({ device: { keepAlive, foreground }, store }) => {
  let tripCode: string | undefined;
  let mayBeRunning = false;

  // One call at a time, so that a slow start cannot outlast the stop that follows it.
  const apply = coalesced(async () => {
    if (tripCode === undefined) {
      if (mayBeRunning) await keepAlive.stop();
      mayBeRunning = false;
    } else if (foreground.get()) {
      // Android refuses to start the service for an app that is out of sight.
      const t = translator(backgroundText);
      mayBeRunning = true;
      await keepAlive.start({
        topicName: t('topicName'),
        title: t('title', { code: tripCode }),
        body: t('body'),
      });
    }
  });

  const follow = (code: string | undefined): void => {
    if (code === tripCode) return;
    tripCode = code;
    apply().catch(ignore);
  };
  const followActiveTrip = (): void => follow(selectActiveTrip(store.getState())?.code);

  const stops = [
    store.subscribe(followActiveTrip),
    // Each return starts it again, since the system may have ended it or refused the last start.
    foreground.subscribe(() => apply().catch(ignore)),
  ];
  followActiveTrip();

  return () => {
    stops.forEach(stop => stop());
    follow(undefined);
  };
};
