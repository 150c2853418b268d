import type { ReactNode } from 'react';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { PlanDesk } from '../../components/plan-desk.component';
import { usePlanViewModel } from './plan.view-model';

export const PlanScreen = (): ReactNode => {
  const { day, showDay, plan, stops } = usePlanViewModel();
  return (
    <Loaded query={plan}>
      {dayPlan => (
        <Loaded query={stops}>
          {waiting => (
            // The last day stays in view, out of reach, until the chosen one has loaded.
            <div inert={dayPlan.day !== day || stops.isPlaceholderData}>
              <PlanDesk key={dayPlan.day} plan={dayPlan} {...waiting} onDayChange={showDay} />
            </div>
          )}
        </Loaded>
      )}
    </Loaded>
  );
};
