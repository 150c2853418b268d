import type { CompanyDriver } from '@haulnote/contract/accounts/account.schema';
import type { IssuedInvitations } from '@haulnote/contract/invitations/invitation.route';
import { useState } from 'react';
import { useRequest } from '../../../shared/hooks/request.hook';
import { invitationsText } from './invitations.locales';
import { invitationsRepository } from './invitations.repository';

type Invitable = Pick<CompanyDriver, 'id'> & Partial<Pick<CompanyDriver, 'name' | 'access'>>;

export interface Inviting {
  /** Asks first if that would void an invitation that somebody may be holding. */
  invite(drivers: Invitable[]): void;
  isIssuing: boolean;
  /** The question, while it is open. */
  replacing: { holders: Invitable[]; confirm(): void } | null;
  issued: IssuedInvitations | null;
  close(): void;
}

const holdsInvitation = ({ access }: Invitable): boolean =>
  access === 'invited' || access === 'invited_by_sms';

export const useInviting = (onIssued: () => void): Inviting => {
  const [asked, setAsked] = useState<Invitable[] | null>(null);
  const [issued, setIssued] = useState<IssuedInvitations | null>(null);
  const request = useRequest(invitationsRepository.issue, {
    text: invitationsText,
    onDone: reply => {
      setAsked(null);
      setIssued(reply);
      onIssued();
    },
  });

  const issue = (drivers: Invitable[]): void => {
    // A second click would void the code that the first is about to show.
    if (!request.isPending)
      request.mutate({ body: { drivers: drivers.map(({ id }) => ({ id })) } });
  };

  return {
    invite: drivers => (drivers.some(holdsInvitation) ? setAsked(drivers) : issue(drivers)),
    isIssuing: request.isPending,
    replacing: asked && { holders: asked.filter(holdsInvitation), confirm: () => issue(asked) },
    issued,
    close: () => {
      setAsked(null);
      setIssued(null);
    },
  };
};
