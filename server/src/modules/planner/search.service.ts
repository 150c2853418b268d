import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import { clockOf } from '@haulnote/contract/planner/day.rule';
import { termsOfDraft } from '@haulnote/contract/planner/estimate.rule';
import {
  RoutedStop,
  type StopToPlan,
  type TripOutlook,
} from '@haulnote/contract/planner/planner.schema';
import * as v from 'valibot';
import type { Actor } from '../../core/access/actors';
import { invalid, notFound } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { transact } from '../../core/transaction';
import { bestOrderTask } from './best-order.task';
import { loadDayPlan } from './day-plan.query';
import { planChanged } from './drafts.service';
import { loadWaitingStops } from './stops-to-plan.query';
import { suggestTask } from './suggest.task';

/** A task's input is stored, so it takes no names or addresses. */
const routedOf = (stop: StopToPlan): RoutedStop => v.parse(RoutedStop, stop);

export const startSuggestion = async (
  services: Services,
  actor: Actor,
  asked: { day: string; vehicles: { id: string }[] },
): Promise<{ taskId: string }> => {
  const plan = await loadDayPlan(services.db, actor.companyId, asked.day);
  if (!plan.settings.depot) throw invalid({ depot: 'required' });
  const chosen = new Set(asked.vehicles.map(({ id }) => id));
  const vehicles = plan.vehicles
    .filter(({ id }) => chosen.has(id))
    .map(vehicle => ({ ...vehicle, driverName: null }));
  if (vehicles.length < chosen.size) throw planChanged();

  const draftedElsewhere = new Set([
    ...plan.otherDays.flatMap(({ stopIds }) => stopIds),
    ...plan.vehicles.flatMap(({ id, draft }) =>
      chosen.has(id) ? [] : draft.stops.map(stop => stop.id),
    ),
  ]);
  const waiting = await loadWaitingStops(services, actor.companyId, asked.day);
  const stops = waiting.stops.filter(({ id }) => !draftedElsewhere.has(id)).map(routedOf);
  const input = { plan: { ...plan, vehicles }, stops };
  return {
    taskId: await transact(services, actor, tx =>
      services.backgroundTasks.start(tx, suggestTask, input),
    ),
  };
};

export const startBestOrder = async (
  services: Services,
  actor: Actor,
  { terms, stops }: TripOutlook,
): Promise<{ taskId: string }> => {
  const input = { terms, stops: stops.map(routedOf) };
  return {
    taskId: await transact(services, actor, tx =>
      services.backgroundTasks.start(tx, bestOrderTask, input),
    ),
  };
};

export const loadDraftOutlook = async (
  services: Services,
  companyId: string,
  { day, vehicleId }: { day: string; vehicleId: string },
): Promise<TripOutlook> => {
  const plan = await loadDayPlan(services.db, companyId, day);
  const vehicle = plan.vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) throw notFound();
  const { stops } = await loadWaitingStops(services, companyId, day);
  return {
    terms: termsOfDraft(plan, vehicle, clockOf(plan)),
    stops: inOrderOf(
      vehicle.draft.stops.map(({ id }) => id),
      stops,
    ),
  };
};
