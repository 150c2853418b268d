import { digest } from '../../core/access/secrets';
import { ApiError } from '../../core/http/api-error';
import type { FoundInvitation } from './invitation.query';

/** An accepted invitation stays usable for the phone that accepted it, whose reply may have been lost. */
export const refusalOf = (
  { phoneKeyHash, isExpired }: FoundInvitation,
  phoneKey = '',
): 'invitation_used' | 'invitation_expired' | null => {
  if (phoneKeyHash && phoneKeyHash !== digest(phoneKey)) return 'invitation_used';
  return isExpired ? 'invitation_expired' : null;
};

export const usableOrRefuse = (
  invitation: FoundInvitation | undefined,
  phoneKey?: string,
): FoundInvitation => {
  if (!invitation) throw new ApiError('invitation_unknown');
  const refusal = refusalOf(invitation, phoneKey);
  if (refusal) throw new ApiError(refusal);
  return invitation;
};
