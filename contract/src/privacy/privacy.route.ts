import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { defineRoute } from '../core/route';
import { Done, text } from '../core/value.schema';
import {
  Holdings,
  Person,
  PersonParams,
  PersonQuery,
  PrivacySettings,
  SeenCounts,
} from './privacy.schema';

export const getPrivacySettings = defineRoute({
  method: 'GET',
  path: '/tower/api/privacy',
  summary: 'The company’s privacy notice, and how long it keeps pictures',
  access: 'admin',
  reply: PrivacySettings,
});

export const updatePrivacySettings = defineRoute({
  method: 'PUT',
  path: '/tower/api/privacy',
  summary: 'Edit the privacy notice, or how long pictures are kept',
  access: 'admin',
  body: editSchemaOf(PrivacySettings),
  reply: Done,
});

export const countOldPictures = defineRoute({
  method: 'GET',
  path: '/tower/api/privacy/old-pictures',
  summary: 'How many pictures each choice of months would remove today',
  access: 'admin',
  reply: v.array(v.object({ months: v.number(), count: v.number() })),
});

export const findPeople = defineRoute({
  method: 'GET',
  path: '/tower/api/people',
  summary: 'Find people by name, document, phone or e-mail address, present or former',
  access: 'admin',
  query: v.object({ q: v.optional(text(), '') }),
  reply: v.object({ people: v.array(Person), hasMore: v.boolean() }),
});

const onePerson = { access: 'admin', params: PersonParams, query: PersonQuery } as const;

export const getHoldings = defineRoute({
  ...onePerson,
  method: 'GET',
  path: '/tower/api/people/:id/:kind',
  summary: 'What erasing a person would reach, and what stands in its way',
  reply: Holdings,
});

export const exportPerson = defineRoute({
  ...onePerson,
  method: 'GET',
  path: '/tower/api/people/:id/:kind/export',
  summary: 'What is held about a person, as a zip',
});

export const erasePerson = defineRoute({
  ...onePerson,
  method: 'POST',
  path: '/tower/api/people/:id/:kind/erase',
  summary: 'Erase a person’s details and pictures for good',
  body: SeenCounts,
  /** The audit trail lists the erasure under this. */
  reply: v.object({ reference: v.string() }),
});
