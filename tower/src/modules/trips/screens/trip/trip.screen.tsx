import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { tripStageOf } from '@haulnote/contract/trips/trip.rule';
import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { Slot } from '../../../../shared/slot.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { StatusPill } from '../../../../shared/ui/pill.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripFacts } from '../../components/trip-facts.component';
import { TripPanel } from '../../components/trip-panel.component';
import { useTripViewModel } from './trip.view-model';
import './trip.css';

/** All that surrounds the stops. It follows a change a moment after them, so that a note shows sooner. */
const TripPage = ({ latest, children }: PropsWithChildren<{ latest: CompanyTrip }>): ReactNode => {
  const trip = useDeferredValue(latest);
  return (
    <div className="trip-page">
      <Page
        title={trip.code}
        badge={
          <>
            <StatusPill status={tripStageOf(trip)} />
            <Slot name="tripBadges" trip={trip} />
          </>
        }
        actions={<TripActions trip={trip} />}
      >
        <TripFacts trip={trip} />
        <Slot name="tripWarnings" trip={trip} />
        <div className="trip-desk">
          {children}
          <div className="trip-side">
            <Slot name="tripTrack" trip={trip} />
            <div className="trip-cards">
              <Slot name="tripDeviations" trip={trip} />
              <Slot name="tripCorrections" trip={trip} />
              <Slot name="tripSettlement" trip={trip} />
            </div>
          </div>
        </div>
      </Page>
    </div>
  );
};

export const TripScreen = (): ReactNode => {
  const { id, query, tab, showTab } = useTripViewModel();
  return (
    <Loaded key={id} query={query}>
      {trip => (
        <TripPage latest={trip}>
          <TripPanel trip={trip} tab={tab} onTab={showTab} />
        </TripPage>
      )}
    </Loaded>
  );
};
