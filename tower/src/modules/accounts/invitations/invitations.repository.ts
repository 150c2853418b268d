import {
  issueInvitations,
  listUninvitedDrivers,
  sendInvitation,
} from '@haulnote/contract/invitations/invitation.route';
import { defineRead, defineWrite } from '../../../core/repository';

export const invitationsRepository = {
  needed: defineRead(listUninvitedDrivers, ['accounts']),
  issue: defineWrite(issueInvitations),
  sendBySms: defineWrite(sendInvitation),
};
