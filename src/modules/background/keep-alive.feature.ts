import { translator } from '@haulnote/presentation/text/translate';
import { coalesced, ignore } from '../../core/async.util';
import type { Feature } from '../../session/workspace';
import { selectActiveTrip } from '../catalog';
import { backgroundText } from './background.locales';

/** Keeps chat and uploads running behind other apps for as long as a trip is in progress. */
export const keepAliveFeature: Feature = ({ device: { keepAlive, foreground }, store }) => {
  let tripCode: string | undefined;
  let startedFor: string | undefined;

  // One call at a time, so that a slow start cannot outlast the stop that follows it.
  const apply = coalesced(async () => {
    // Android refuses to start the service for an app that is out of sight, so it is left as it is.
    if (tripCode !== undefined && !foreground.get()) return;
    if (startedFor !== undefined) {
      if (startedFor === tripCode && (await keepAlive.isRunning())) return;
      await keepAlive.stop();
      startedFor = undefined;
    }
    if (tripCode === undefined || !foreground.get()) return;
    const t = translator(backgroundText);
    startedFor = tripCode;
    await keepAlive.start({
      topicName: t('topicName'),
      title: t('title', { code: tripCode }),
      body: t('body'),
    });
  });

  const follow = (code: string | undefined): void => {
    if (code === tripCode) return;
    tripCode = code;
    apply().catch(ignore);
  };
  const followActiveTrip = (): void => follow(selectActiveTrip(store.getState())?.code);

  const stops = [
    store.subscribe(followActiveTrip),
    // The system may have ended the service meanwhile, or refused the last start.
    foreground.subscribe(() => apply().catch(ignore)),
  ];
  followActiveTrip();

  return () => {
    stops.forEach(stop => stop());
    follow(undefined);
  };
};
