import * as v from 'valibot';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { NewPack, Pack, PackChoice, PackFilter, PackOffer } from './pack.schema';

export const listPacks = defineRoute({
  method: 'GET',
  path: '/tower/api/packs',
  summary: 'Proof packs, latest first',
  access: 'operator',
  query: PackFilter,
  reply: pageOf(Pack),
});

export const offerPack = defineRoute({
  method: 'GET',
  path: '/tower/api/packs/offer',
  summary: 'What a pack would hold. Null until a company with several shippers names one',
  access: 'operator',
  query: PackChoice,
  reply: v.object({ offer: v.nullable(PackOffer) }),
});

export const createPack = defineRoute({
  method: 'POST',
  path: '/tower/api/packs',
  summary: 'Start making a proof pack in the background',
  access: 'operator',
  body: NewPack,
  reply: v.pick(Pack, ['id', 'taskId']),
});

export const getPackFile = defineRoute({
  method: 'GET',
  path: '/tower/api/packs/:id/file',
  summary: 'A pack’s zip, as it was made',
  access: 'operator',
  params: IdParams,
});
