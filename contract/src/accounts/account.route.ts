import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams, NewPassword } from '../core/value.schema';
import { OperatorFields, OperatorFilter, CompanyOperator } from './account.schema';

export const listOperators = defineRoute({
  method: 'GET',
  path: '/tower/api/operators',
  summary: 'Operators and administrators by name',
  access: 'admin',
  query: OperatorFilter,
  reply: pageOf(CompanyOperator),
});

export const createOperator = defineRoute({
  method: 'POST',
  path: '/tower/api/operators',
  summary: 'Add an operator or an administrator',
  access: 'admin',
  body: v.object({ ...OperatorFields.entries, password: NewPassword }),
  reply: v.object({ id: v.string() }),
});

export const updateOperator = defineRoute({
  method: 'PUT',
  path: '/tower/api/operators/:id',
  summary: 'Edit an operator; a change of role ends their sessions',
  access: 'admin',
  params: IdParams,
  body: editSchemaOf(OperatorFields),
  reply: Done,
});

export const resetPassword = defineRoute({
  method: 'PUT',
  path: '/tower/api/accounts/:id/password',
  summary: 'Give a driver or an operator a new password and end their sessions',
  access: 'admin',
  params: IdParams,
  body: v.object({ password: NewPassword }),
  reply: Done,
});

export const setAccountActive = defineRoute({
  method: 'PUT',
  path: '/tower/api/accounts/:id/active',
  summary: 'Deactivate an account, which ends its sessions, or reactivate it',
  access: 'admin',
  params: IdParams,
  body: v.object({ active: v.boolean() }),
  reply: Done,
});
