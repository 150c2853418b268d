import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { E164Phone, Id, IdParams } from '../core/value.schema';
import { Receipt } from '../trips/record.schema';
import { HandBack } from './delivery.schema';
import { NewNote, NewNoteAddition, OccurrenceType } from './note.schema';

export const listOccurrenceTypes = defineRoute({
  method: 'GET',
  path: '/occurrence-types',
  summary: 'The occurrences that a driver can choose',
  access: 'driver',
  reply: v.array(OccurrenceType),
});

export const createNote = defineRoute({
  method: 'POST',
  path: '/delivery-notes',
  summary: 'Record a delivery, or an attempt at one',
  access: 'driver',
  body: NewNote,
  listsGoods: true,
  reply: Receipt,
});

export const addToNote = defineRoute({
  method: 'POST',
  path: '/delivery-notes/:id/additions',
  summary: 'Add a photo, or a photo of signed stubs, to a saved note',
  access: 'driver',
  params: IdParams,
  body: NewNoteAddition,
  reply: Receipt,
});

export const requestAcceptance = defineRoute({
  method: 'POST',
  path: '/delivery-notes/:id/acceptance',
  summary: 'Send the receiver a one-time link, voiding any earlier one',
  access: 'driver',
  params: IdParams,
  body: v.object({ id: Id, phone: E164Phone }),
  reply: Receipt,
});

export const handBackDelivery = defineRoute({
  method: 'POST',
  path: '/deliveries/:id/hand-back',
  summary: 'Return an attempted stop to the Control Tower',
  access: 'driver',
  params: IdParams,
  body: HandBack,
  reply: Receipt,
});
