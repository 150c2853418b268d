import {
  checkInvitation,
  type InvitationClaim,
  type Invitee,
} from '@haulnote/contract/invitations/own-invitation.route';
import { v4 as uuid } from 'uuid';
import { callServer } from '../../../core/http.client';
import type { Session } from '../../../session/session.service';

export interface CheckedInvitation {
  serverUrl: string;
  claim: InvitationClaim;
  invitee: Invitee;
}

const phoneKeyOf = async (session: Session): Promise<string> => {
  const phoneKey = session.getState().preferences.phoneKey ?? uuid();
  await session.setPreferences({ phoneKey });
  return phoneKey;
};

/** Asks whose invitation this is. The phone keeps its own server until the invitation is accepted. */
export const fetchInvitation = async (
  session: Session,
  serverUrl: string,
  code: string,
): Promise<CheckedInvitation> => {
  const claim = { code, phoneKey: await phoneKeyOf(session) };
  const connection = session.connectionTo(serverUrl);
  return {
    serverUrl,
    claim,
    invitee: await callServer(connection, checkInvitation, { body: claim }),
  };
};
