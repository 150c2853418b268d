export { bringBack, refuseUnseenLateNotes, standNote } from './late-note.service';
export { lockStops, type LockedStop } from './lock-stops.service';
export { refuseClosed, refuseResolved, stopChanged } from './refusals';
export { relocateStops } from './stop-move.service';
export { IS_RETURNED, loadStop } from './stop.query';
export { planTrip } from './trip-plan.service';
