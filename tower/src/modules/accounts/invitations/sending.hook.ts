import type { Invitation, SendOutcome } from '@haulnote/contract/invitations/invitation.route';
import { useState } from 'react';
import { RequestError } from '../../../core/request-error';
import { useUnsavedWork } from '../../../shared/leaving/unsaved-work.hook';
import { invitationsRepository } from './invitations.repository';

const REFUSALS = [
  'rate_limited',
  'invitation_used',
  'invitation_unknown',
  'invitation_expired',
] as const;

/** `unconfirmed`: the server gave no answer, so the message may or may not have gone. */
export type SendState = SendOutcome | (typeof REFUSALS)[number] | 'sending' | 'unconfirmed';

const WORTH_A_TRY: (SendState | undefined)[] = [undefined, 'failed', 'rate_limited', 'unconfirmed'];

const AT_ONCE = 4;

export interface Sending {
  /** By driver id. */
  states: Record<string, SendState>;
  /** Those with a mobile number that are yet to be sent. */
  unsent: Invitation[];
  isSending: boolean;
  sendAll(): void;
}

const send = ({ driverId, code }: Invitation): Promise<SendState> =>
  invitationsRepository.sendBySms.send({ params: { id: driverId }, body: { code } }).then(
    ({ outcome }) => outcome,
    error =>
      REFUSALS.find(refusal => error instanceof RequestError && error.code === refusal) ??
      'unconfirmed',
  );

export const useSending = (invitations: Invitation[]): Sending => {
  const [states, setStates] = useState<Sending['states']>({});
  const mark = ({ driverId }: Invitation, state: SendState): void =>
    setStates(before => ({ ...before, [driverId]: state }));
  const unsent = invitations.filter(
    ({ driverId, mobile }) => mobile && WORTH_A_TRY.includes(states[driverId]),
  );

  const sendAll = async (): Promise<void> => {
    unsent.forEach(invitation => mark(invitation, 'sending'));
    for (let first = 0; first < unsent.length; first += AT_ONCE) {
      const batch = unsent.slice(first, first + AT_ONCE);
      await Promise.all(batch.map(async invitation => mark(invitation, await send(invitation))));
    }
  };

  const isSending = Object.values(states).includes('sending');
  useUnsavedWork(() => isSending);

  return { states, unsent, isSending, sendAll };
};
