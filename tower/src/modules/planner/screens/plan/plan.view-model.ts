import { Day } from '@haulnote/contract/core/value.schema';
import { dayAt } from '@haulnote/contract/planner/day.rule';
import type { DayPlan, StopToPlan } from '@haulnote/contract/planner/planner.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import * as v from 'valibot';
import { serverNow } from '../../../../core/server-clock';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters } from '../../../../shared/hooks/url-filters.hook';
import { useSession } from '../../../../shared/session.context';
import { plannerRepository } from '../../planner.repository';

const DayFilter = v.object({ day: v.optional(Day) });
const STOPS_REST_MS = 2000;

interface PlanViewModel {
  day: string;
  showDay(day: string): void;
  plan: UseQueryResult<DayPlan>;
  stops: UseQueryResult<{ stops: StopToPlan[]; hasMore: boolean }>;
}

export const usePlanViewModel = (): PlanViewModel => {
  const { timeZone } = useSession().company;
  const [openedOn] = useState(() => dayAt(serverNow(), timeZone));
  const [{ day = openedOn }, setFilters] = useUrlFilters(DayFilter);
  return {
    day,
    showDay: chosen => setFilters({ day: chosen }),
    plan: useLiveQuery(plannerRepository.day, { query: { day } }),
    stops: useLiveQuery(plannerRepository.stops, { query: { day } }, { restMs: STOPS_REST_MS }),
  };
};
