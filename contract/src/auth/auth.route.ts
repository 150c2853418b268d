import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Done, NewPassword } from '../core/value.schema';
import { Credentials, Driver, Profile, Secret, Tokens } from './auth.schema';

const RefreshBody = v.object({ refreshToken: Secret });

const Count = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1_000_000));

export const login = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign a driver in',
  access: 'public',
  body: Credentials,
  reply: v.object({ ...Tokens.entries, driver: Driver }),
});

export const refresh = defineRoute({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens; safe to repeat',
  access: 'public',
  body: RefreshBody,
  reply: Tokens,
});

export const logout = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the session of a refresh token',
  access: 'public',
  body: RefreshBody,
  reply: Done,
});

export const getProfile = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'The driver, their vehicle and the company settings',
  access: 'driver',
  reply: Profile,
});

export const changePassword = defineRoute({
  method: 'POST',
  path: '/me/password',
  summary: 'Change the caller’s password and end their other sessions',
  access: 'member',
  body: v.object({ currentPassword: Secret, newPassword: NewPassword }),
  reply: Done,
});

export const reportSync = defineRoute({
  method: 'POST',
  path: '/me/sync',
  summary: 'Report how many items are still on the phone',
  access: 'driver',
  body: v.object({ pendingCount: Count, failedCount: v.optional(Count, 0) }),
  reply: Done,
});
