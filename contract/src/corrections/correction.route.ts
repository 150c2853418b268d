import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Done, Id, IdParams, requiredText } from '../core/value.schema';
import { OdometerEdit, OfficeEnd, OfficeNote, OfficeStub, RescueTrip } from './office-entry.schema';

export const correctOdometer = defineRoute({
  method: 'PUT',
  path: '/tower/api/trips/:id/odometer',
  summary: 'Correct a trip’s odometer readings, keeping the originals',
  access: 'operator',
  params: IdParams,
  body: OdometerEdit,
  reply: Done,
});

export const enterTripEnd = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/end',
  summary: 'End a trip in its driver’s place, and return its pending stops',
  access: 'operator',
  params: IdParams,
  body: OfficeEnd,
  reply: Done,
});

export const enterNote = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/:id/office-note',
  summary: 'Record a delivery in its driver’s place',
  access: 'operator',
  params: IdParams,
  body: OfficeNote,
  listsGoods: true,
  reply: Done,
});

export const replaceOfficeNote = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/:id/office-note/replacement',
  summary: 'Make a driver’s note stand in place of the office’s',
  access: 'operator',
  params: IdParams,
  body: v.object({ noteId: Id, reason: requiredText() }),
  reply: Done,
});

export const enterStub = defineRoute({
  method: 'POST',
  path: '/tower/api/delivery-notes/:id/stubs',
  summary: 'Attach the picture of a signed stub to a note',
  access: 'operator',
  params: IdParams,
  body: OfficeStub,
  reply: Done,
});

export const moveStopsToNewTrip = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/move-to-new-trip',
  summary: 'Create a trip and move pending stops to it, both or neither',
  access: 'operator',
  body: RescueTrip,
  reply: v.object({ id: v.string() }),
});
