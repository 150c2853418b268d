import { defineRoute } from '../core/route';
import { Done } from '../core/value.schema';
import { Credentials, TowerSession } from './auth.schema';

const path = '/tower/api/session';

export const openTowerSession = defineRoute({
  method: 'POST',
  path,
  summary: 'Sign an operator in and set the session cookie',
  access: 'public',
  body: Credentials,
  reply: TowerSession,
});

export const getTowerSession = defineRoute({
  method: 'GET',
  path,
  summary: 'The signed-in operator and their company',
  access: 'operator',
  reply: TowerSession,
});

export const closeTowerSession = defineRoute({
  method: 'DELETE',
  path,
  summary: 'Sign the operator out',
  access: 'operator',
  reply: Done,
});
