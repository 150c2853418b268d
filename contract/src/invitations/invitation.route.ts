import * as v from 'valibot';
import { Secret } from '../auth/auth.schema';
import { defineRoute } from '../core/route';
import { IdParams, NullableString } from '../core/value.schema';
import { INVITATIONS_AT_ONCE } from './invitation.rule';

export const Invitation = v.object({
  driverId: v.string(),
  driverName: v.string(),
  /** In E.164. */
  mobile: NullableString,
  code: v.string(),
  url: v.string(),
  expiresAt: v.string(),
});
export type Invitation = v.InferOutput<typeof Invitation>;

export const IssuedInvitations = v.object({
  invitations: v.array(Invitation),
  hasGateway: v.boolean(),
});
export type IssuedInvitations = v.InferOutput<typeof IssuedInvitations>;

const SEND_OUTCOMES = ['sent', 'failed', 'no_gateway', 'no_mobile'] as const;
export type SendOutcome = (typeof SEND_OUTCOMES)[number];

export const listUninvitedDrivers = defineRoute({
  method: 'GET',
  path: '/tower/api/invitations/needed',
  summary: `The first ${INVITATIONS_AT_ONCE} active drivers who have no way into the app`,
  access: 'operator',
  reply: v.object({ drivers: v.array(v.object({ id: v.string() })) }),
});

export const issueInvitations = defineRoute({
  method: 'POST',
  path: '/tower/api/invitations',
  summary: 'Invite active drivers, voiding their older invitations. The codes are given only here',
  access: 'operator',
  body: v.object({
    drivers: v.pipe(v.array(IdParams), v.minLength(1), v.maxLength(INVITATIONS_AT_ONCE)),
  }),
  reply: IssuedInvitations,
});

export const sendInvitation = defineRoute({
  method: 'POST',
  path: '/tower/api/drivers/:id/invitation/sms',
  summary: 'Send a driver their open invitation. The caller gives its code, which is not stored',
  access: 'operator',
  params: IdParams,
  body: v.object({ code: Secret }),
  reply: v.object({ outcome: v.picklist(SEND_OUTCOMES) }),
});
