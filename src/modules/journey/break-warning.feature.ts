import { readDrivingClocks } from '@haulnote/contract/journey/driving-clock.rule';
import { LIMIT_RULES, type LimitRule } from '@haulnote/contract/journey/driving-presets';
import { drivingText } from '@haulnote/presentation/journey/driving.locales';
import { createFormat } from '@haulnote/presentation/text/format';
import { currentLanguage, i18n, translator } from '@haulnote/presentation/text/translate';
import { createSelector } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { ignore } from '../../core/async.util';
import type { LocalNotification } from '../../core/device.interface';
import type { Feature } from '../../session/workspace';
import { selectLogbook } from '../catalog';
import { horizonOf, WARNING_MS } from './clock-face.rule';
import { journeyText } from './journey.locales';
import { selectDrivingPreset } from './store/driving-preset.selector';

interface Deadline {
  rule: LimitRule;
  limitMinutes: number;
  dueAt: number;
}

const idOf = (rule: LimitRule): string => `driving-${rule}`;

const warningOf = ({ rule, limitMinutes, dueAt }: Deadline, now: number): LocalNotification => {
  const t = translator(journeyText);
  const format = createFormat({ language: currentLanguage(), currency: 'XXX' });
  return {
    id: idOf(rule),
    topic: 'driving',
    topicName: t('topic'),
    title: t(`warning.${horizonOf(rule)}`),
    body: t('warningBody', {
      rule: translator(drivingText)(`rule.${rule}`),
      limit: format.duration(limitMinutes),
      time: format.time(dueAt),
    }),
    at: dueAt - WARNING_MS > now ? dueAt - WARNING_MS : undefined,
  };
};

/** Leaves one warning with the system for each running limit, so that it shows even if the app dies. */
export const breakWarningFeature: Feature = ({ store, clock, device: { notifications } }) => {
  const inOrder = new Mutex();
  const planned = new Map<LimitRule, string | null>();

  const selectDeadlines = createSelector(
    [selectLogbook, selectDrivingPreset],
    (logbook, preset): Deadline[] => {
      const now = clock.now();
      const gauges = preset ? readDrivingClocks(logbook, preset, now).gauges : [];
      return gauges.flatMap(({ dueAt, ...gauge }) =>
        dueAt !== null && dueAt > now ? [{ ...gauge, dueAt }] : [],
      );
    },
  );

  const plan = (deadlines: readonly Deadline[]): void => {
    for (const rule of LIMIT_RULES) {
      const deadline = deadlines.find(candidate => candidate.rule === rule);
      const wanted = deadline ? `${deadline.dueAt} ${currentLanguage()}` : null;
      if (planned.get(rule) === wanted) continue;
      planned.set(rule, wanted);
      inOrder
        .runExclusive(() =>
          deadline
            ? notifications.show(warningOf(deadline, clock.now()))
            : notifications.cancel(idOf(rule)),
        )
        .catch(ignore);
    }
  };
  const replan = (): void => plan(selectDeadlines(store.getState()));

  const unsubscribe = store.subscribe(replan);
  i18n.on('languageChanged', replan);
  replan();
  return () => {
    unsubscribe();
    i18n.off('languageChanged', replan);
    plan([]);
  };
};
