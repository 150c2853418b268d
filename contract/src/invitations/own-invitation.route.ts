import * as v from 'valibot';
import { login } from '../auth/auth.route';
import { DeviceKey, Secret } from '../auth/auth.schema';
import { defineRoute } from '../core/route';
import { Id, NewPassword } from '../core/value.schema';

export const InvitationClaim = v.object({
  code: Secret,
  /** A secret that the phone makes up. An accepted invitation works again only with the same one. */
  phoneKey: Id,
});
export type InvitationClaim = v.InferOutput<typeof InvitationClaim>;

export const InvitationAnswer = v.object({
  ...InvitationClaim.entries,
  /** Left out by a driver with no e-mail address, who could not sign in with it. */
  password: v.optional(NewPassword),
  deviceKey: DeviceKey,
});
export type InvitationAnswer = v.InferOutput<typeof InvitationAnswer>;

export const Invitee = v.object({ carrier: v.string(), name: v.string(), email: v.string() });
export type Invitee = v.InferOutput<typeof Invitee>;

export const checkInvitation = defineRoute({
  method: 'POST',
  path: '/auth/invitation',
  summary: 'Name the carrier and the driver of an invitation; changes nothing',
  access: 'public',
  body: InvitationClaim,
  reply: Invitee,
});

export const acceptInvitation = defineRoute({
  method: 'POST',
  path: '/auth/invitation/accept',
  summary: 'Set the driver’s password, end their other sessions and sign them in; safe to repeat',
  access: 'public',
  body: InvitationAnswer,
  reply: login.reply,
});

// The path is short because it is typed, and travels in an SMS. Any code is let in, so that a mangled one gets a page.
export const showInvitationPage = defineRoute({
  method: 'GET',
  path: '/i/:code',
  summary: 'The page that tells a driver what to do with an invitation; changes nothing',
  access: 'public',
  params: v.object({ code: v.string() }),
});
