import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { createContext, type ComponentType } from 'react';

/** A card that another module adds to Trip detail. The navigator supplies it. */
export const TripAsideContext = createContext<ComponentType<{ trip: Trip }>>(() => null);
