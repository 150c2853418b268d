import { tripStageOf } from '@haulnote/contract/trips/trip.rule';
import type { ReactNode } from 'react';
import { Slot } from '../../../../shared/slot.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { StatusPill } from '../../../../shared/ui/pill.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripFacts } from '../../components/trip-facts.component';
import { TripPanel } from '../../components/trip-panel.component';
import { useTripViewModel } from './trip.view-model';
import './trip.css';

export const TripScreen = (): ReactNode => {
  const { id, query, tab, showTab } = useTripViewModel();
  return (
    <Loaded key={id} query={query}>
      {trip => (
        <div className="trip-page">
          <Page
            title={trip.code}
            badge={<StatusPill status={tripStageOf(trip)} />}
            actions={<TripActions trip={trip} />}
          >
            <TripFacts trip={trip} />
            <Slot name="tripWarnings" trip={trip} />
            <div className="trip-desk">
              <TripPanel trip={trip} tab={tab} onTab={showTab} />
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
      )}
    </Loaded>
  );
};
